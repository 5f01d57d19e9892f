import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

const MAX_SHOWN_COUNT = 9;

/** Renders nothing for a `count` of 0. Its parent's label must state the count. */
export const UnreadBadge = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="captionBold" maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    height: 24,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
});
