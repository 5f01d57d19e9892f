import { readdirSync } from 'node:fs';
import path from 'node:path';
import { openApp } from './app';
import { test } from './fixtures';

const STATES_DIRECTORY = path.join(__dirname, '../states');
const DEFAULT_TIME = '2026-06-17T14:20:00+01:00';
const POLL_INTERVAL_MS = 120;
const MAX_POLL_COUNT = 25;

const loadStates = () =>
  readdirSync(STATES_DIRECTORY).flatMap(fileName =>
    require(path.join(STATES_DIRECTORY, fileName)).states.map(state => ({
      ...state,
      name: `${path.parse(fileName).name}-${state.name}`,
    })),
  );

const readLayout = () =>
  [...document.querySelectorAll('[role]')]
    .map(element => Math.round(element.getBoundingClientRect().top))
    .join() + document.body.innerText;

/** Waits until two consecutive reads of the text and the layout are equal. */
const waitForStableLayout = async page => {
  let previousLayout = await page.evaluate(readLayout);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const layout = await page.evaluate(readLayout);
    if (layout === previousLayout) {
      return;
    }
    previousLayout = layout;
  }
};

/**
 * Declares one test for each entry of the `states` arrays in test/e2e/states/.
 * The test reaches the state, then calls `inspectState(page, name, testInfo)`.
 *
 * A state is `{name, scenario, time, options, steps}`; only `name` is required.
 * `time` is the clock's start, or null for the real clock. `options` are
 * Playwright test options, such as `locale`. `steps(page)` runs after launch.
 */
export const testEveryState = inspectState => {
  for (const state of loadStates()) {
    const { name, scenario, time = DEFAULT_TIME, options, steps } = state;
    test.describe(() => {
      test.use({
        actionTimeout: 15_000,
        contextOptions: { reducedMotion: 'reduce' },
        ...options,
      });
      test(name, async ({ page }, testInfo) => {
        if (time !== null) {
          await page.clock.install({ time });
        }
        await openApp(page, scenario);
        await page.getByRole('heading').first().waitFor();
        await steps?.(page);
        await waitForStableLayout(page);
        await inspectState(page, name, testInfo);
      });
    });
  }
};
