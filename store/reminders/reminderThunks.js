import { REMINDER_SETTING_NAMES } from '../../constants/reminders';
import { screenRequested } from '../screenRequestSlice';
import { updateSettings } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import { permissionChecked, selectHasReminderOn } from './remindersSlice';

const saveSwitches = (settingNames, isOn) =>
  updateSettings(Object.fromEntries(settingNames.map(name => [name, isOn])));

/**
 * Sets each setting in `settingNames` to `isOn`. Turning one on asks for the
 * notification permission first, and changes nothing when it is denied.
 */
export const setRemindersOn =
  (settingNames, isOn) =>
  async (dispatch, _, { notifications }) => {
    if (isOn) {
      const isGranted = await notifications.requestPermission();
      dispatch(permissionChecked(isGranted));
      if (!isGranted) {
        return;
      }
    }
    dispatch(saveSwitches(settingNames, isOn));
  };

/** Turns the reminders off when their permission has been revoked. */
export const checkPermission =
  () =>
  async (dispatch, getState, { notifications }) => {
    const hadReminderOn = selectHasReminderOn(getState());
    if (await notifications.hasPermission()) {
      dispatch(permissionChecked(true));
    } else if (hadReminderOn && selectHasReminderOn(getState())) {
      dispatch(permissionChecked(false));
      dispatch(saveSwitches(REMINDER_SETTING_NAMES, false));
      dispatch(
        toastShown({
          tone: 'error',
          message: 'Reminders are off because notifications aren’t allowed.',
          button: {
            title: 'Review',
            action: screenRequested({ name: 'Settings' }),
          },
        }),
      );
    }
  };
