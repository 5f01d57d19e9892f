import { getButton, pressButton, selectOption } from './app';

/** Times a visit. Needs `page.clock.install()` before the app opens. */
export const timeVisit = async (page, durationSec) => {
  await pressButton(page, 'Start');
  await getButton(page, 'Finish').waitFor();
  await page.clock.fastForward(durationSec * 1000);
  await pressButton(page, 'Finish');
};

export const selectStoolType = async (page, bristol) => {
  await selectOption(page, 'Stool');
  await selectOption(page, new RegExp(`^Type ${bristol},`));
};

/** Presses Save and waits for the form to close. */
export const saveVisit = async page => {
  await pressButton(page, /^Save/);
  await page.getByRole('radio', { name: 'Stool' }).waitFor({ state: 'hidden' });
};

export const getVisitRows = page => getButton(page, /^Visit at /);

/** Opens the Log Visit sheet without the timer. `kindName` is a segment's label. */
export const openLogVisit = async (page, kindName) => {
  await pressButton(page, 'Log without timer');
  await selectOption(page, kindName);
};
