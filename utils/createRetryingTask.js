import { MS_PER_MINUTE, MS_PER_SECOND } from './dates';

const FIRST_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** Exponential backoff, with jitter over the upper half of the delay. */
export const getRetryDelayMs = (failureCount, randomValue = Math.random()) =>
  Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) *
  (0.5 + randomValue / 2);

/**
 * Runs `task` on `trigger()`, never twice at once, and retries it with backoff
 * until it resolves. `trigger()` skips the backoff but not an error's
 * `retryAfterMs`. It never rejects, and resolves when the task is not running.
 */
export const createRetryingTask = task => {
  let activeRun = null;
  let isRunRequested = false;
  let isRateLimited = false;
  let isStopped = false;
  let failureCount = 0;
  let timerId;

  const scheduleRetry = (retryAfterMs = 0) => {
    failureCount++;
    isRateLimited = retryAfterMs > 0;
    timerId = setTimeout(() => {
      isRateLimited = false;
      trigger();
    }, retryAfterMs + getRetryDelayMs(failureCount));
  };

  const runWhileRequested = async () => {
    while (isRunRequested && !isRateLimited && !isStopped) {
      isRunRequested = false;
      clearTimeout(timerId);
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        if (!isStopped) {
          scheduleRetry(error?.retryAfterMs);
        }
      }
    }
    activeRun = null;
  };

  const trigger = () => {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  };

  /** Cancels retries for good. Resolves when the task is not running. */
  const stop = async () => {
    isStopped = true;
    clearTimeout(timerId);
    await activeRun;
  };

  return { trigger, stop };
};
