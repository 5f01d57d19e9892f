import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useSettings';
import { setRemindersOn } from '../../store/reminders/reminderThunks';
import { FieldError } from '../common/FieldError';
import { SwitchRow } from '../common/SwitchRow';

/** One switch for the reminder settings in `settingNames`. */
export const ReminderSwitch = ({ settingNames, ...rowProps }) => {
  const dispatch = useDispatch();
  const settings = useSettings();
  const { run, error } = useAsyncAction(
    isOn => dispatch(setRemindersOn(settingNames, isOn)),
    'That reminder couldn’t be changed. Try again.',
  );

  return (
    <>
      <SwitchRow
        value={settingNames.some(name => settings[name])}
        onChange={run}
        {...rowProps}
      />
      <FieldError message={error} />
    </>
  );
};
