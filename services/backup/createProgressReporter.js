import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/**
 * Returns an async function that adds completed units of work, passes the
 * completed fraction of `totalCount` to `onProgress`, and lets the screen render.
 */
export const createProgressReporter = (totalCount, onProgress) => {
  let completedCount = 0;
  return async count => {
    completedCount += count;
    if (onProgress) {
      onProgress(totalCount > 0 ? completedCount / totalCount : 1);
      await yieldToEventLoop();
    }
  };
};
