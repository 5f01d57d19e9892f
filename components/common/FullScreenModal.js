import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { ModalRoot } from './ModalRoot';

/**
 * A page with a close button, visible while mounted. It opens over a sheet or
 * form without unmounting it, provided that it is rendered inside that sheet.
 */
export const FullScreenModal = ({
  title,
  isLight = false,
  onClose,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const textColor = isLight ? 'textOnLight' : 'textPrimary';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ModalRoot>
        {isLight && <StatusBar barStyle="dark-content" />}
        <DoubleTapGuard
          style={[
            styles.page,
            isLight && styles.lightPage,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText
              variant="title"
              color={textColor}
              role="heading"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              color={textColor}
              label={`Close ${title}`}
              onPress={onClose}
            />
          </View>
          {children}
        </DoubleTapGuard>
      </ModalRoot>
    </Modal>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  lightPage: { backgroundColor: colors.lightSurface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
