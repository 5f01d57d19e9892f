import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
  playError: () => trigger('notificationError'),
};
