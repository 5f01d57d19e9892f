import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useToday } from '../../hooks/useToday';
import { selectNow } from '../../store/clockSlice';
import { useGetDaySummaryQuery } from '../../store/visit/visitApi';
import { spacing } from '../../theme';
import { formatAge, formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const UNKNOWN_VALUE = '—';

const Stat = ({ value, label }) => (
  <Card
    accessible
    role="group"
    aria-label={`${value} ${label}`}
    style={styles.stat}
  >
    <AppText variant="heading" align="center" maxFontSizeMultiplier={1.5}>
      {value}
    </AppText>
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={1.5}
    >
      {label}
    </AppText>
  </Card>
);

export const DayStats = () => {
  const now = useSelector(selectNow);
  const { data: summary } = useGetDaySummaryQuery(useToday());

  return (
    <View style={styles.row}>
      <Stat
        value={summary?.visitCount ?? UNKNOWN_VALUE}
        label={summary?.visitCount === 1 ? 'visit today' : 'visits today'}
      />
      <Stat
        value={summary ? formatInteger(summary.streak) : UNKNOWN_VALUE}
        label="day streak"
      />
      <Stat
        value={
          summary?.lastVisitEndedAt
            ? formatAge(now - summary.lastVisitEndedAt)
            : UNKNOWN_VALUE
        }
        label="since last"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: {
    flex: 1,
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
