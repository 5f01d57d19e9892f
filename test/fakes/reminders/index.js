import { createFakeNotifications } from './createFakeNotifications';

export const createRemindersFakes = () => ({
  notifications: createFakeNotifications(),
});
