import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme';
import { addMonths, formatMonth, toMonth } from '../../utils/months';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { MonthPicker } from './MonthPicker';

const MIN_FULL_TITLE_WIDTH = 390;

/** Stays above the list, so that its buttons are always in reach and cover no row. */
export const MonthToolbar = ({
  month,
  maxMonth,
  firstVisitDate,
  onShowMonth,
  onAddVisit,
}) => {
  const currentMonth = toMonth(useToday());
  const { width, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isTitleShort = width / fontScale < MIN_FULL_TITLE_WIDTH;

  const handleSelect = selectedMonth => {
    setIsPickerOpen(false);
    onShowMonth(selectedMonth);
  };

  return (
    <View style={styles.toolbar}>
      <Touchable
        label={`${formatMonth(month)}, choose a month`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}
      >
        <AppText
          variant={isTitleShort ? 'label' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {isTitleShort ? formatMonth(month, 'MMM yyyy') : formatMonth(month)}
        </AppText>
        <Icon name="menu-down" color="link" />
      </Touchable>
      {month !== currentMonth && (
        <IconButton
          icon="calendar-today"
          color="link"
          label="Back to today"
          onPress={() => onShowMonth(currentMonth)}
        />
      )}
      <IconButton
        icon="chevron-left"
        size={28}
        label="Previous month"
        onPress={() => onShowMonth(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        size={28}
        label="Next month"
        disabled={month >= maxMonth}
        onPress={() => onShowMonth(addMonths(month, 1))}
      />
      <IconButton
        icon="plus"
        color="textOnLight"
        label="Add past visit"
        onPress={onAddVisit}
        style={styles.addButton}
      />
      {isPickerOpen && (
        <MonthPicker
          selectedMonth={month}
          maxMonth={maxMonth}
          firstVisitDate={firstVisitDate}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  addButton: { backgroundColor: colors.accent },
});
