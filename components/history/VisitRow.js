import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { hasHiddenShade } from '../../constants/urineFlags';
import { useFormatters } from '../../hooks/useFormatters';
import {
  getVisitLabel,
  listVisitFacts,
  listVisitTitles,
} from '../../services/history/historyText';
import { prefetchVisit } from '../../store/visit/visitApi';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { UrineDrop } from '../urine/UrineDrop';
import { UrineFlagList } from '../urine/UrineFlagList';
import { BristolTile } from '../visit/BristolTile';
import { WarningMark } from './WarningMark';

const TILE_SIZE = 48;

const VisitArt = ({ visit: { bristol, urineColour, urineFlags } }) => (
  <View>
    {bristol && <BristolTile type={bristol} size={TILE_SIZE} />}
    {urineColour && (
      <View style={bristol ? styles.dropBadge : styles.dropTile}>
        <UrineDrop
          value={urineColour}
          size={bristol ? 22 : 34}
          isShadeHidden={hasHiddenShade(urineFlags)}
        />
      </View>
    )}
  </View>
);

export const VisitRow = memo(({ visit, onPress }) => {
  const dispatch = useDispatch();
  const startTime = useFormatters().formatStartTime(visit);
  return (
    <Touchable
      label={getVisitLabel(visit, startTime)}
      onPressIn={() => dispatch(prefetchVisit(visit.id))}
      onPress={() => onPress(visit.id)}
      style={styles.row}
    >
      <VisitArt visit={visit} />
      <View style={styles.content}>
        <View style={styles.summary}>
          <AppText variant="label">{startTime}</AppText>
          <AppText variant="caption" color="textMuted">
            {listVisitFacts(visit).join(' · ')}
          </AppText>
        </View>
        {listVisitTitles(visit).map(title => (
          <AppText key={title} variant="caption" color="textSecondary">
            {title}
          </AppText>
        ))}
        {visit.bloodSeen && (
          <View style={styles.blood}>
            <WarningMark bloodSeen />
            <AppText variant="captionBold" color="danger">
              Blood seen
            </AppText>
          </View>
        )}
        <UrineFlagList flags={visit.urineFlags} />
        {visit.note ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            “{visit.note}”
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  dropTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.field,
    backgroundColor: colors.lightSurface,
  },
  dropBadge: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.lightSurface,
  },
  content: { flex: 1, gap: 2, marginLeft: spacing.lg - 2 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  blood: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
