import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Marks a feature or an item that needs membership. */
export const MemberBadge = ({ style }) => (
  <View style={[styles.badge, style]}>
    <Icon name="crown" size={13} color="textOnLight" />
    <AppText
      variant="micro"
      color="textOnLight"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      Members
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
});
