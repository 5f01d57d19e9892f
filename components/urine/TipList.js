import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** `tips` is an array of `{icon, title, text}`; `isLight` is for a white ground. */
export const TipList = ({ tips, isLight = false }) => (
  <View style={styles.list}>
    {tips.map(tip => (
      <View key={tip.title} accessible style={styles.row}>
        <Icon name={tip.icon} color={isLight ? 'primary' : 'link'} />
        <View style={styles.text}>
          <AppText
            variant="control"
            color={isLight ? 'textOnLight' : 'textPrimary'}
          >
            {tip.title}
          </AppText>
          <AppText
            variant="caption"
            color={isLight ? 'textOnLightMuted' : 'textSecondary'}
          >
            {tip.text}
          </AppText>
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
