import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The title and optional description of a list row. */
export const RowText = ({ title, description, color }) => (
  <View style={styles.column}>
    <AppText variant="control" color={color} style={styles.title}>
      {title}
    </AppText>
    {description ? (
      <AppText variant="caption" color="textMuted">
        {description}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  column: { flex: 1, gap: 2 },
  title: { fontSize: 16, lineHeight: 22 },
});
