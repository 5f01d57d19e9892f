import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** A card of rows, under an optional `title`. `footnote` is shown under the card. */
export const SettingsSection = ({ title, footnote, children }) => (
  <View style={styles.section}>
    {title ? (
      <AppText variant="label" role="heading">
        {title}
      </AppText>
    ) : null}
    <Card style={styles.card}>{children}</Card>
    {footnote ? (
      <AppText variant="caption" color="textMuted">
        {footnote}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
  card: { paddingVertical: spacing.sm },
});
