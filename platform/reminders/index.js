import { createNotifications } from './createNotifications';

export const createRemindersAdapters = () => ({
  notifications: createNotifications(),
});
