import { useSelector } from 'react-redux';
import { selectReminderStatus } from '../../store/reminders/remindersSlice';
import { SystemSettingsNotice } from './SystemSettingsNotice';

export const PermissionNotice = () => {
  const { isPermissionDenied } = useSelector(selectReminderStatus);

  return (
    isPermissionDenied && (
      <SystemSettingsNotice
        tone="warning"
        icon="bell-off"
        title="Notifications are off"
        message="Reminders stay off until you allow notifications for Twoply in your phone’s settings."
        buttonTitle="Open phone settings"
      />
    )
  );
};
