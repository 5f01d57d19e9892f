import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appLaunched } from '../events';
import { lockSlice, selectIsLockOn } from './lockSlice';
import { resumeLock } from './lockThunks';

const registerListeners = startListening => {
  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded),
    effect: (_, { dispatch }) => dispatch(resumeLock()),
  });
  startListening({
    predicate: (_, state, previousState) =>
      selectIsLockOn(state) !== selectIsLockOn(previousState),
    effect: (_, { getState, extra: platform }) =>
      platform.appLock.setCoverEnabled(selectIsLockOn(getState())),
  });
};

export const securityFeature = { slices: [lockSlice], registerListeners };
