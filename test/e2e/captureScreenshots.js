// Writes build/screenshots/SIZE/STATE.png. Content that scrolls continues in
// STATE.2.png, STATE.3.png and so on.
import { testEveryState } from './helpers/states';

const MAX_PAGE_COUNT = 6;
// `elementFromPoint` misses a list until its `DoubleTapGuard` has expired.
const TAP_GUARD_TIMEOUT_MS = 300;

/** Scrolls the topmost vertical list by a page, and returns whether it moved. */
const scrollToNextPage = () => {
  const MIN_REMAINING_HEIGHT = 24;
  const scroller = document
    .elementFromPoint(innerWidth / 2, innerHeight / 2)
    ?.closest('div');
  for (let element = scroller; element; element = element.parentElement) {
    const { scrollHeight, clientHeight, scrollTop } = element;
    if (
      getComputedStyle(element).overflowY === 'auto' &&
      scrollHeight - clientHeight - scrollTop > MIN_REMAINING_HEIGHT
    ) {
      element.scrollTop += clientHeight * 0.9;
      return true;
    }
  }
  return false;
};

testEveryState(async (page, name, { project }) => {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TAP_GUARD_TIMEOUT_MS);
  let pageNumber = 1;
  do {
    const suffix = pageNumber === 1 ? '' : `.${pageNumber}`;
    await page.screenshot({
      path: `build/screenshots/${project.name}/${name}${suffix}.png`,
    });
  } while (
    pageNumber++ < MAX_PAGE_COUNT &&
    (await page.evaluate(scrollToNextPage))
  );
});
