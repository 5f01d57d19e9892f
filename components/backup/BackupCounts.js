import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const CountRow = ({ icon, title, noun, count }) => (
  <View accessible aria-label={formatCount(count, noun)} style={styles.row}>
    <Icon name={icon} size={20} color="link" />
    <AppText color="textSecondary" style={styles.title}>
      {title}
    </AppText>
    <AppText variant="label">{formatInteger(count)}</AppText>
  </View>
);

export const BackupCounts = ({ visitCount, rollCount, itemCount }) => (
  <View style={styles.table}>
    <CountRow
      icon="calendar-month"
      title="Visits"
      noun="visit"
      count={visitCount}
    />
    <CountRow icon="paper-roll" title="Rolls" noun="roll" count={rollCount} />
    <CountRow
      icon="shopping"
      title="Shop items"
      noun="shop item"
      count={itemCount}
    />
  </View>
);

const styles = StyleSheet.create({
  table: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
