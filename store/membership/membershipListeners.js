import { clockUpdated } from '../clockSlice';
import { appForegrounded, appReset } from '../events';
import { selectIsEnabled } from '../launchSlice';
import { createRisingPredicate } from '../listenerPredicates';
import { selectIsMember } from './membershipSlice';
import { refreshEntitlement } from './membershipThunks';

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
    predicate: createRisingPredicate(selectIsEnabled),
    effect: observeTransactions,
  });
  startListening({
    predicate: (action, state, previousState) =>
      selectIsEnabled(state) &&
      (appForegrounded.match(action) ||
        hasJustExpired(action, state, previousState)),
    effect: (_, { dispatch }) => dispatch(refreshEntitlement()),
  });
};
