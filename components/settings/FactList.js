import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const BADGE_SIZE = 36;

/** A card of `facts`, each `{icon, title, text}`. */
export const FactList = ({ facts }) => (
  <Card style={styles.card}>
    {facts.map(({ icon, title, text }) => (
      <View key={title} accessible style={styles.row}>
        <View style={styles.badge}>
          <Icon name={icon} size={20} color="link" />
        </View>
        <View style={styles.column}>
          <AppText variant="label">{title}</AppText>
          <AppText color="textSecondary" style={styles.text}>
            {text}
          </AppText>
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.primarySurface,
  },
  column: { flex: 1, gap: 2 },
  text: { fontSize: 14, lineHeight: 20 },
});
