import { updateSettings } from '../settingsSlice';
import { permissionChecked } from './remindersSlice';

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
    dispatch(
      updateSettings(
        Object.fromEntries(settingNames.map(name => [name, isOn])),
      ),
    );
  };
