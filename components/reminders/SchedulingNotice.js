import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import {
  schedulingRetried,
  selectHasReminderOn,
  selectReminderStatus,
} from '../../store/reminders/remindersSlice';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { SystemSettingsNotice } from './SystemSettingsNotice';

/** Explains why reminders are not being set, or can arrive late. */
export const SchedulingNotice = () => {
  const dispatch = useDispatch();
  const { notifications } = usePlatform();
  const hasReminderOn = useSelector(selectHasReminderOn);
  const { canScheduleExactly, hasSchedulingFailed } =
    useSelector(selectReminderStatus);

  if (hasSchedulingFailed) {
    return (
      <Notice tone="danger" message="Your reminders couldn’t be updated.">
        <TextButton
          title="Try again"
          label="Try updating reminders again"
          onPress={() => dispatch(schedulingRetried())}
        />
      </Notice>
    );
  }
  return (
    hasReminderOn &&
    !canScheduleExactly && (
      <SystemSettingsNotice
        icon="alarm"
        title="Reminders may arrive late"
        message="Allow “Alarms and reminders” for Twoply to get them on time."
        buttonTitle="Allow alarms"
        openPage={notifications.openExactAlarmSettings}
      />
    )
  );
};
