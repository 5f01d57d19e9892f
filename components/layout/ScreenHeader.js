import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const NARROW_WINDOW_WIDTH = 360;

/** The green header. `children` are the controls at its right. */
export const ScreenHeader = ({ title, subtitle, onBack, children }) => {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow =
    width / Math.min(fontScale, COMPACT_FONT_SCALE) < NARROW_WINDOW_WIDTH;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant={isNarrow ? 'heading' : 'title'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textOnPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1, justifyContent: 'center', minHeight: 48 },
});
