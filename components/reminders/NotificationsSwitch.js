import { REMINDER_SETTING_NAMES } from '../../constants/reminders';
import { PermissionNotice } from './PermissionNotice';
import { ReminderSwitch } from './ReminderSwitch';

/** Turns both reminders on or off together. */
export const NotificationsSwitch = () => (
  <>
    <ReminderSwitch
      icon="bell-outline"
      title="Notifications"
      description="A discreet reminder after a long sit or a missed day."
      settingNames={REMINDER_SETTING_NAMES}
    />
    <PermissionNotice />
  </>
);
