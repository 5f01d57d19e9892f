import { fireEvent, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { press, renderApp, waitUntilIdle } from '../../helpers/renderApp';

export const toggleSwitch = async (label, isOn) => {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await waitUntilIdle();
};

/** Returns a platform on which the notification permission is already granted. */
export const createNotifyingPlatform = async settings => {
  const platform = await createTestPlatform({ settings });
  platform.notifications.setPermission('granted');
  return platform;
};

export const openSettings = async givenPlatform => {
  const platform = await renderApp(givenPlatform);
  await press('Settings');
  return platform;
};
