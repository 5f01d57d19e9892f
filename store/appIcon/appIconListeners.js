import { isAnyOf } from '@reduxjs/toolkit';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { logError } from '../../utils/errors';
import { appForegrounded, appLaunched } from '../events';
import { selectIsLaunched } from '../launchSlice';
import { settingsLoaded, updateSettings } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import { selectActiveAppIcon } from './appIconSelectors';

const isRetryEvent = isAnyOf(appLaunched, appForegrounded);

const shouldApplyIcon = (action, state, previousState) =>
  selectIsLaunched(state) &&
  (isRetryEvent(action) ||
    selectActiveAppIcon(state) !== selectActiveAppIcon(previousState));

/** A failed choice is undone and reported. Other failures wait for a retry event. */
const applyIcon = async (action, { dispatch, getState, extra: platform }) => {
  const currentId = await platform.appIcon.getIconId();
  const { id } = selectActiveAppIcon(getState());
  if (id === currentId || platform.appState.getState() !== 'active') {
    return;
  }
  try {
    await platform.appIcon.setIconId(id);
  } catch (error) {
    logError('Changing the app icon', error);
    if (settingsLoaded.match(action)) {
      dispatch(updateSettings({ iconId: currentId }));
      dispatch(
        toastShown({
          tone: 'error',
          message: 'The icon couldn’t be changed. Try again.',
        }),
      );
    }
  }
};

export const registerAppIconListeners = startListening => {
  const enqueueTask = createTaskQueue();
  startListening({
    predicate: shouldApplyIcon,
    effect: (action, listenerApi) =>
      enqueueTask(() => applyIcon(action, listenerApi)),
  });
};
