import { isAnyOf } from '@reduxjs/toolkit';
import { getSyncProblem } from '../../services/sync/syncProblems';
import { hasQueuedRecords } from '../../services/sync/syncService';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/dates';
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  appReset,
  recordsChanged,
} from '../events';
import { createUpdatePredicate } from '../listenerPredicates';
import { selectIsSyncEnabled, syncFailed, syncStarted } from './syncSlice';
import { completeDeletions, runSync } from './syncThunks';

const CHANGE_DELAY_MS = 3 * MS_PER_SECOND;
const RETRY_DELAY_MS = MS_PER_MINUTE;

export const registerSyncListeners = startListening => {
  // A pending deletion also runs before onboarding, which follows a reset.
  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded),
    effect: (_, { dispatch, extra: platform }) =>
      platform.cloudKit && dispatch(completeDeletions()),
  });

  startListening({
    predicate: createUpdatePredicate({
      events: [appForegrounded],
      selectors: [selectIsSyncEnabled],
    }),
    effect: (_, { dispatch }) => dispatch(runSync()),
  });

  startListening({
    matcher: isAnyOf(recordsChanged, appBackgrounded, appReset),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      if (!selectIsSyncEnabled(listener.getState())) {
        return;
      }
      if (recordsChanged.match(action)) {
        await listener.delay(CHANGE_DELAY_MS);
      }
      if (await hasQueuedRecords(listener.extra)) {
        await listener.dispatch(runSync());
      }
    },
  });

  startListening({
    matcher: isAnyOf(syncFailed, syncStarted, appBackgrounded, appReset),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      if (
        syncFailed.match(action) &&
        getSyncProblem(action.payload.problemCode).isTransient
      ) {
        const retryAfterMs = action.payload.retryAfterSec * MS_PER_SECOND;
        await listener.delay(Math.max(RETRY_DELAY_MS, retryAfterMs));
        await listener.dispatch(runSync());
      }
    },
  });
};
