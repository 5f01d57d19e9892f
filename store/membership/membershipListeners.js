import { clockUpdated } from '../clockSlice';
import { appForegrounded, appReset } from '../events';
import { selectIsLaunched } from '../launchSlice';
import { selectSettings } from '../settingsSlice';
import { selectIsMember } from './membershipSlice';
import { refreshEntitlement } from './membershipThunks';

const selectCanUseBilling = state =>
  selectIsLaunched(state) && selectSettings(state).onboardingDone;

const observeTransactions = async (_, listenerApi) => {
  listenerApi.cancelActiveListeners();
  const refresh = () => listenerApi.dispatch(refreshEntitlement());
  const unsubscribe = listenerApi.extra.billing.subscribe(refresh);
  try {
    refresh();
    await listenerApi.condition(appReset.match);
  } finally {
    unsubscribe();
  }
};

// The subscription may have renewed since its expiry was read.
const hasJustExpired = (action, state, previousState) =>
  clockUpdated.match(action) &&
  selectIsMember(previousState) &&
  !selectIsMember(state);

export const registerMembershipListeners = startListening => {
  startListening({
    predicate: (_, state, previousState) =>
      selectCanUseBilling(state) && !selectCanUseBilling(previousState),
    effect: observeTransactions,
  });
  startListening({
    predicate: (action, state, previousState) =>
      selectCanUseBilling(state) &&
      (appForegrounded.match(action) ||
        hasJustExpired(action, state, previousState)),
    effect: (_, { dispatch }) => dispatch(refreshEntitlement()),
  });
};
