import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, radii, spacing } from '../theme';
import { locale } from './locale';
import { fromPickerDate, toPickerDate } from './pickerDates';

const ICON_NAMES = { date: 'calendar-blank-outline', time: 'clock-outline' };

/**
 * A field that opens the system picker. `value` and the argument of `onChange`
 * are 'YYYY-MM-DD' or 'HH:mm'; `maximumDate` is 'YYYY-MM-DD' and limits dates.
 */
export const DateTimeField = ({
  mode,
  label,
  value,
  displayValue,
  maximumDate,
  onChange,
}) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  const getPickerProps = () => ({
    mode,
    value: toPickerDate(mode, value),
    maximumDate:
      mode === 'date' && maximumDate
        ? toPickerDate(mode, maximumDate)
        : undefined,
    onValueChange: (_event, date) => onChange(fromPickerDate(mode, date)),
  });

  const openPicker = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...getPickerProps(),
        is24Hour: locale.uses24HourClock(),
        firstDayOfWeek: locale.getFirstWeekday(),
      });
    } else {
      setIsDialogOpen(true);
    }
  };

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={displayValue}
        onPress={openPicker}
        style={styles.field}
      >
        <Icon name={ICON_NAMES[mode]} size={20} color="link" />
        <AppText variant="control" style={styles.text}>
          {displayValue}
        </AppText>
      </Touchable>
      {isDialogOpen && (
        <Dialog title={label} onClose={closeDialog}>
          <DateTimePicker
            {...getPickerProps()}
            display="spinner"
            themeVariant="dark"
            style={styles.picker}
          />
          <Button title="Done" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flexShrink: 1 },
  picker: { alignSelf: 'center' },
});
