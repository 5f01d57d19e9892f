import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { formatVisitCount } from '../../services/history/historyText';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** With `onShowMonth`, the heading also has a button that clears the day filter. */
export const DayHeading = ({ localDate, visitCount, onShowMonth }) => {
  const { formatDay } = useFormatters();
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText variant="label" role="heading">
          {formatDay(localDate)}
        </AppText>
        {visitCount > 0 && (
          <AppText variant="caption" color="textMuted">
            {formatVisitCount(visitCount)}
          </AppText>
        )}
      </View>
      {onShowMonth && (
        <Button
          title="Whole month"
          label="Show the whole month"
          variant="secondary"
          size="small"
          onPress={onShowMonth}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
