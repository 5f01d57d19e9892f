import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

/** A card that lists the strings in `items`, under an optional `title`. */
export const BulletCard = ({ title, titleColor, items }) => (
  <Card>
    {title && (
      <AppText variant="label" color={titleColor}>
        {title}
      </AppText>
    )}
    {items.map(item => (
      <View key={item} style={styles.row}>
        <AppText aria-hidden color="textMuted">
          •
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {item}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
