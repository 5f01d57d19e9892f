import { TEST_START_TIME } from './helpers/time';

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse(TEST_START_TIME),
    // These run ahead of any timer in production, and sql.js needs them to load.
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => jest.clearAllTimers());
