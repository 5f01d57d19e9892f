import { createAction } from '@reduxjs/toolkit';

// Events that features observe with listeners or reducers.

/** Storage is open and the sessions are loaded. Repeats for a new Android activity. */
export const appLaunched = createAction('app/launched');
export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');

/** "Delete all data" has begun. It ends with `appReset` or `resetFailed`. */
export const resetStarted = createAction('app/resetStarted');
export const resetFailed = createAction('app/resetFailed');

/** Storage was wiped. The whole state returns to its initial value. */
export const appReset = createAction('app/reset');

/** Visits, rolls or owned items were written. */
export const recordsChanged = createAction('records/changed');

/** Payload: the session. */
export const sessionStarted = createAction('session/started');
export const sessionFinished = createAction('session/finished');
export const sessionCancelled = createAction('session/cancelled');

/** Payload: `{visit, awardedRolls, source}`. */
export const visitSaved = createAction('visit/saved');
/** Payload: `{visit, previousVisit}`. */
export const visitUpdated = createAction('visit/updated');
/** Payload: the visit. */
export const visitDeleted = createAction('visit/deleted');
