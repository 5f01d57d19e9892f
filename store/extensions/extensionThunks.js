import { createSnapshot } from '../../services/extensions/snapshot';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { logError } from '../../utils/errors';
import { selectEntitlement } from '../membership/membershipSlice';
import { selectSettings } from '../settingsSlice';
import { selectOwnedItems } from '../shop/ownedItemsSlice';
import { selectRunningSession } from '../visit/sessionSlice';
import { drainCommandQueue } from './commandThunks';
import { snapshotInvalidated } from './extensionEvents';

const taskQueues = new WeakMap();

/**
 * Returns a thunk that runs `task` exclusively. Native code applies the queued
 * commands to each snapshot, so one must not be published during a drain.
 */
const runExclusively = task => (dispatch, getState, platform) => {
  if (!taskQueues.has(platform)) {
    taskQueues.set(platform, createTaskQueue());
  }
  return taskQueues.get(platform)(() => task(dispatch, getState, platform));
};

const selectIsOnboarded = state => selectSettings(state).onboardingDone;

/** Resolves to false when a failure may have left commands in the queue. */
export const applyQueuedCommands = () =>
  runExclusively(async (dispatch, getState) => {
    try {
      if (
        selectIsOnboarded(getState()) &&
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
  runExclusively(async (_, getState, platform) => {
    const state = getState();
    if (selectIsOnboarded(state)) {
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
  runExclusively((_, __, { systemSurfaces }) => systemSurfaces.clearAll());
