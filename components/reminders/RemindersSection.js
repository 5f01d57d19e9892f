import { useSettings } from '../../hooks/useSettings';
import { TimerNotificationRow } from '../extensions/TimerNotificationRow';
import { SettingsSection } from '../settings/SettingsSection';
import { HydrationTipsSwitch } from '../urine/HydrationTipsSwitch';
import { LongSitStepper } from './LongSitStepper';
import { PermissionNotice } from './PermissionNotice';
import { ReminderSwitch } from './ReminderSwitch';
import { ReminderTimeRow } from './ReminderTimeRow';
import { SchedulingNotice } from './SchedulingNotice';

export const RemindersSection = () => {
  const { remindMissedDay, remindLongSit } = useSettings();

  return (
    <SettingsSection
      title="Reminders and tips"
      footnote="Reminders are discreet: they never say what you track."
    >
      <ReminderSwitch
        icon="calendar-alert-outline"
        title="Missed day"
        description="Only on days with no visit."
        settingNames={['remindMissedDay']}
      />
      {remindMissedDay && <ReminderTimeRow />}
      <ReminderSwitch
        icon="timer-sand"
        title="Long sit"
        description="When a visit runs long."
        settingNames={['remindLongSit']}
      />
      {remindLongSit && <LongSitStepper />}
      <PermissionNotice />
      <SchedulingNotice />
      <TimerNotificationRow />
      <HydrationTipsSwitch icon="water-outline" />
    </SettingsSection>
  );
};
