import { createSnapshot } from '../../services/extensions/snapshot';
import { logError } from '../../utils/errors';
import { runExclusively } from '../../utils/runExclusively';
import { selectIsEnabled, selectIsResetting } from '../launchSlice';
import { selectEntitlement } from '../membership/membershipSlice';
import { selectSettings } from '../settingsSlice';
import { selectOwnedItems } from '../shop/ownedItemsSlice';
import { selectRunningSession } from '../visit/sessionSlice';
import { drainCommandQueue } from './commandThunks';
import { snapshotInvalidated } from './extensionEvents';

/**
 * Returns a thunk that runs `task` exclusively. Native code applies the queued
 * commands to each snapshot, so one must not be published during a drain.
 */
const createExclusiveThunk = task => (dispatch, getState, platform) =>
  runExclusively(platform.commandQueue, () =>
    task(dispatch, getState, platform),
  );

// Unlike `selectIsEnabled`, true during the launch, which drains the queue.
const selectCanApplyCommands = state =>
  selectSettings(state).onboardingDone && !selectIsResetting(state);

/** Resolves to false when a failure may have left commands in the queue. */
export const applyQueuedCommands = () =>
  createExclusiveThunk(async (dispatch, getState) => {
    try {
      if (
        selectCanApplyCommands(getState()) &&
        (await dispatch(drainCommandQueue())) > 0
      ) {
        dispatch(snapshotInvalidated());
      }
      return true;
    } catch (error) {
      logError('Applying queued commands', error);
      return false;
    }
  });

export const publishSnapshot = () =>
  createExclusiveThunk(async (_, getState, platform) => {
    const state = getState();
    if (selectIsEnabled(state)) {
      const snapshot = await createSnapshot(platform, {
        settings: selectSettings(state),
        session: selectRunningSession(state),
        ownedItems: selectOwnedItems(state),
        entitlement: selectEntitlement(state),
      });
      await platform.systemSurfaces.publishSnapshot(snapshot);
    }
  });

/** Removes the snapshot, the queued commands and the displayed timer. */
export const clearExtensions = () =>
  createExclusiveThunk((_, __, { systemSurfaces }) =>
    systemSurfaces.clearAll(),
  );
