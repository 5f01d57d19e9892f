import { isAnyOf } from '@reduxjs/toolkit';
import { getLinkRoute } from '../../services/extensions/linkRoutes';
import { selectToday } from '../clockSlice';
import {
  appForegrounded,
  appLaunched,
  appReset,
  recordsChanged,
} from '../events';
import { selectIsEnabled } from '../launchSlice';
import { createUpdatePredicate } from '../listenerPredicates';
import {
  selectEntitlement,
  selectIsMember,
} from '../membership/membershipSlice';
import { screenRequested } from '../screenRequestSlice';
import { selectSettings } from '../settingsSlice';
import { selectOwnedItems } from '../shop/ownedItemsSlice';
import { selectRunningSession } from '../visit/sessionSlice';
import { snapshotInvalidated } from './extensionEvents';
import {
  applyQueuedCommands,
  clearExtensions,
  publishSnapshot,
} from './extensionThunks';

const shouldPublish = createUpdatePredicate({
  events: [appForegrounded, recordsChanged, snapshotInvalidated],
  selectors: [
    selectSettings,
    selectRunningSession,
    selectOwnedItems,
    selectEntitlement,
    selectIsMember,
    selectToday,
  ],
});

const observeNativeEvents = async (_, listenerApi) => {
  const { dispatch, getState, take, extra: platform } = listenerApi;
  const subscriptions = [
    platform.commandQueue.subscribe(() => dispatch(applyQueuedCommands())),
    platform.incomingLinks.subscribe(url => {
      const route = getLinkRoute(url);
      if (route && selectIsEnabled(getState())) {
        dispatch(screenRequested(route));
      }
    }),
  ];
  // Covers a command that arrived between the launch's drain and the subscription.
  dispatch(applyQueuedCommands());
  await take(isAnyOf(appLaunched, appReset));
  subscriptions.forEach(unsubscribe => unsubscribe());
};

export const registerExtensionListeners = startListening => {
  startListening({ actionCreator: appLaunched, effect: observeNativeEvents });
  // Discards whatever was queued or published while storage was being wiped.
  startListening({
    predicate: (action, state) =>
      appLaunched.match(action) && !selectSettings(state).onboardingDone,
    effect: (_, { dispatch }) => dispatch(clearExtensions()),
  });
  startListening({
    predicate: shouldPublish,
    effect: (_, { dispatch }) => dispatch(publishSnapshot()),
  });
};
