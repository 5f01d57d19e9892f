import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

export const ReportsLink = ({ isLocked, onPress }) => (
  <Card style={styles.card}>
    <LinkRow
      icon="file-chart-outline"
      title="Reports"
      description="Cards and a doctor’s PDF"
      trailingIcon={isLocked ? 'lock' : 'chevron-right'}
      onPress={onPress}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, backgroundColor: colors.primarySurface },
});
