/** The time at which every test starts: a Wednesday morning. */
export const TEST_START_TIME = '2026-06-17T08:00:00Z';

/** Moves the clock without running timers, as when the app is not running. */
export const setTime = isoTime => jest.setSystemTime(Date.parse(isoTime));
