import { StyleSheet, View } from 'react-native';
import { listPickerYears } from '../../services/history/calendar';
import { spacing } from '../../theme';
import { Dialog } from '../common/Dialog';
import { TextButton } from '../common/TextButton';
import { PickerOption } from '../history/PickerOption';

/** Years are strings, 'YYYY'. */
export const YearPicker = ({
  selectedYear,
  maxYear,
  firstVisitDate,
  onSelect,
  onClose,
}) => (
  <Dialog title="Go to a year" onClose={onClose}>
    <View style={styles.grid}>
      {listPickerYears(maxYear, firstVisitDate)
        .map(String)
        .map(year => (
          <PickerOption
            key={year}
            title={year}
            label={year}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
    </View>
    <TextButton title="Cancel" onPress={onClose} />
  </Dialog>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
