import { memo, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import {
  parseDuration,
  splitDuration,
} from '../../../services/visit/durationInput';
import { moveStart } from '../../../services/visit/visitDraft';
import { spacing } from '../../../theme';
import { toLocalDate, toLocalTime } from '../../../utils/dates';
import { AppText } from '../../common/AppText';
import { FieldError } from '../../common/FieldError';
import { TextField } from '../../common/TextField';

const StartField = props => {
  const { DateTimeField } = usePlatform();
  return (
    <View style={styles.column}>
      <AppText variant="caption" color="textSecondary">
        {props.label}
      </AppText>
      <DateTimeField {...props} />
    </View>
  );
};

const StartFields = () => {
  const { locale } = usePlatform();
  const { formatDay, formatTime } = useFormatters();
  const today = useToday();
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'startedAt' });
  const utcOffsetMinutes = useWatch({ name: 'utcOffsetMinutes' });
  const localDate = toLocalDate(field.value, utcOffsetMinutes);
  const localTime = toLocalTime(field.value, utcOffsetMinutes);

  const changeStart = changes => {
    const start = moveStart(
      locale,
      { startedAt: field.value, utcOffsetMinutes },
      { localDate, localTime, ...changes },
    );
    setValue('utcOffsetMinutes', start.utcOffsetMinutes);
    field.onChange(start.startedAt);
  };

  return (
    <>
      <View style={styles.row}>
        <StartField
          mode="date"
          label="Date"
          value={localDate}
          displayValue={formatDay(localDate)}
          maximumDate={localDate > today ? localDate : today}
          onChange={value => changeStart({ localDate: value })}
        />
        <StartField
          mode="time"
          label="Time"
          value={localTime}
          displayValue={formatTime(localTime)}
          onChange={value => changeStart({ localTime: value })}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

const DurationFields = () => {
  const { field, fieldState } = useController({ name: 'durationSec' });
  const [parts, setParts] = useState(() => splitDuration(field.value));

  const renderInput = (label, partName) => (
    <TextField
      label={label}
      value={parts[partName]}
      placeholder="0"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.column}
      onChangeText={text => {
        const nextParts = { ...parts, [partName]: text };
        setParts(nextParts);
        field.onChange(parseDuration(nextParts));
      }}
    />
  );

  return (
    <>
      <View style={styles.row}>
        {renderInput('Minutes', 'minutes')}
        {renderInput('Seconds', 'seconds')}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

export const TimingFields = memo(() => (
  <View style={styles.fields}>
    <StartFields />
    <DurationFields />
  </View>
));

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs + 2 },
});
