import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPickerYears } from '../../services/history/calendar';
import { formatVisitCount } from '../../services/history/historyText';
import { useGetMonthlyCountsQuery } from '../../store/history/historyApi';
import { formatMonth, listMonths, toYear } from '../../utils/months';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { PickerGrid } from './PickerGrid';
import { PickerOption } from './PickerOption';

/** A grid of one year's months with their visit counts. Pressing the year lists the years. */
export const MonthPicker = ({
  selectedMonth,
  maxMonth,
  firstVisitDate,
  onSelect,
  onClose,
}) => {
  const [year, setYear] = useState(toYear(selectedMonth));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const { currentData: countsByMonth } = useGetMonthlyCountsQuery(year);

  const renderYear = optionYear => (
    <PickerOption
      key={optionYear}
      title={optionYear}
      label={String(optionYear)}
      isSelected={optionYear === year}
      onPress={() => {
        setYear(optionYear);
        setIsChoosingYear(false);
      }}
    />
  );

  const renderMonth = month => {
    const caption =
      countsByMonth?.[month] && formatVisitCount(countsByMonth[month]);
    return (
      <PickerOption
        key={month}
        title={formatMonth(month, 'MMM')}
        caption={caption}
        label={
          caption ? `${formatMonth(month)}, ${caption}` : formatMonth(month)
        }
        isSelected={month === selectedMonth}
        disabled={month > maxMonth}
        onPress={() => onSelect(month)}
      />
    );
  };

  return (
    <Dialog
      title={isChoosingYear ? 'Go to a year' : 'Go to a month'}
      onClose={onClose}
    >
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label="Previous year"
          onPress={() => setYear(year - 1)}
        />
        <TextButton
          title={String(year)}
          label={`${year}, choose a year`}
          icon={isChoosingYear ? 'menu-up' : 'menu-down'}
          aria-expanded={isChoosingYear}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
        />
        <IconButton
          icon="chevron-right"
          label="Next year"
          disabled={year >= toYear(maxMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <PickerGrid>
        {isChoosingYear
          ? listPickerYears(maxMonth, firstVisitDate).map(renderYear)
          : listMonths(year).map(renderMonth)}
      </PickerGrid>
      <TextButton title="Cancel" onPress={onClose} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
