import { StyleSheet, View } from 'react-native';
import { getFeelingLabel } from '../../constants/visit';
import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../../hooks/useFormatters';
import {
  formatUtcOffset,
  formatVisitDuration,
} from '../../services/history/historyText';
import { spacing } from '../../theme';
import { formatLocalDate } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const HEALTH_SYMPTOM_NAMES = {
  constipation: 'Constipation',
  diarrhea: 'Diarrhea',
};

const listFacts = visit =>
  [
    {
      icon: 'timer-outline',
      name: 'Duration',
      value: formatVisitDuration(visit.durationSec),
    },
    {
      icon: 'emoticon-outline',
      name: 'Feeling',
      value: visit.feeling && getFeelingLabel(visit.feeling),
    },
    { icon: 'cellphone', name: 'Scrolling', value: visit.scrollingApp },
    {
      icon: 'heart-outline',
      name: 'Added to Health',
      value: HEALTH_SYMPTOM_NAMES[visit.healthWritten],
    },
    {
      icon: 'history',
      name: 'Logged',
      value: visit.isBackfilled && 'Added later',
    },
  ].filter(fact => fact.value);

/** The start, in the time zone where the visit happened, and each recorded fact. */
export const VisitFacts = ({ visit }) => {
  const { locale } = usePlatform();
  const { formatStartTime } = useFormatters();
  const isOtherTimeZone =
    locale.getUtcOffsetMinutes(visit.startedAt) !== visit.utcOffsetMinutes;

  return (
    <Card>
      <View accessible>
        <AppText variant="figure">{formatStartTime(visit)}</AppText>
        <AppText color="textSecondary">
          {formatLocalDate(visit.localDate, 'EEEE d MMMM yyyy')}
        </AppText>
        {isOtherTimeZone && (
          <AppText variant="caption" color="textMuted">
            Local time where you were ({formatUtcOffset(visit.utcOffsetMinutes)}
            )
          </AppText>
        )}
      </View>
      {listFacts(visit).map(({ icon, name, value }) => (
        <View key={name} accessible style={styles.fact}>
          <Icon name={icon} size={20} color="link" />
          <AppText color="textSecondary">{name}</AppText>
          <AppText variant="control" align="right" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
