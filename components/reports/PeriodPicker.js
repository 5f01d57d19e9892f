import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import {
  addPeriods,
  formatPeriod,
  getPeriodUnit,
  toPeriod,
} from '../../services/reports/reportPeriod';
import { spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextButton } from '../common/TextButton';
import { MonthPicker } from '../history/MonthPicker';
import { YearPicker } from './YearPicker';

const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** `firstVisitDate` is null until it has loaded, and with no visits. */
export const PeriodPicker = ({ period, firstVisitDate, onChange }) => {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const unit = getPeriodUnit(period);
  const maxPeriod = toPeriod(today, unit);

  const changeUnit = nextUnit => {
    if (nextUnit === 'year') {
      onChange(toPeriod(period, 'year'));
    } else if (unit === 'year') {
      onChange(
        period === maxPeriod ? toPeriod(today, 'month') : `${period}-12`,
      );
    }
  };
  const dialogProps = {
    firstVisitDate: firstVisitDate ?? today,
    onSelect: selectedPeriod => {
      setIsOpen(false);
      onChange(selectedPeriod);
    },
    onClose: () => setIsOpen(false),
  };

  return (
    <View>
      <SegmentedControl
        label="Report length"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={changeUnit}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          size={28}
          label={`Previous ${unit}`}
          onPress={() => onChange(addPeriods(period, -1))}
        />
        <TextButton
          title={formatPeriod(period)}
          label={`${formatPeriod(period)}, choose a ${unit}`}
          icon="calendar-month"
          color="textPrimary"
          onPress={() => setIsOpen(true)}
          style={styles.title}
        />
        <IconButton
          icon="chevron-right"
          size={28}
          label={`Next ${unit}`}
          disabled={period >= maxPeriod}
          onPress={() => onChange(addPeriods(period, 1))}
        />
      </View>
      {isOpen && unit === 'month' && (
        <MonthPicker
          selectedMonth={period}
          maxMonth={maxPeriod}
          {...dialogProps}
        />
      )}
      {isOpen && unit === 'year' && (
        <YearPicker
          selectedYear={period}
          maxYear={maxPeriod}
          {...dialogProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
});
