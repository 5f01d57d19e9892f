import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';

const ICON_NAMES = { date: 'calendar-blank-outline', time: 'clock-outline' };

/** Shows `displayValue` under a transparent input that opens the browser's picker. */
export const DateTimeField = ({
  mode,
  label,
  value,
  displayValue,
  maximumDate,
  onChange,
}) => (
  <div className="date-time-field">
    <Icon name={ICON_NAMES[mode]} size={18} color="link" />
    <AppText variant="control" aria-hidden>
      {displayValue ?? value}
    </AppText>
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? maximumDate : undefined}
      onClick={event => event.currentTarget.showPicker()}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  </div>
);
