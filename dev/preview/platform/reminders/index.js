import { createFakeNotifications } from '../../../../test/fakes/reminders/createFakeNotifications';

const STORAGE_KEY = 'notifications';

export const createRemindersStandIns = () => ({
  notifications: createFakeNotifications({
    savedState: JSON.parse(localStorage.getItem(STORAGE_KEY)),
    onChange: state => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  }),
});
