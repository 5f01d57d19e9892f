import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { OptionRow } from './OptionRow';

export const ReminderTimeRow = () => {
  const { DateTimeField } = usePlatform();
  const remindTime = useSetting('remindTime');
  const changeSettings = useChangeSettings();
  const { formatTime } = useFormatters();

  return (
    <OptionRow title="At">
      <DateTimeField
        mode="time"
        label="Missed day reminder time"
        value={remindTime}
        displayValue={formatTime(remindTime)}
        onChange={time => changeSettings({ remindTime: time })}
      />
    </OptionRow>
  );
};
