import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ScrollContent } from './ScrollContent';

/** A dialog's scrim and card, filling its parent. `Dialog` adds the modal. */
export const DialogPanel = ({ art, title, message, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollContent
        contentStyle={[
          styles.scrollContent,
          {
            paddingTop: insets.top + spacing.md,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <View style={styles.card}>
          {art && <View style={styles.art}>{art}</View>}
          <AppText variant="heading" align="center" role="heading">
            {title}
          </AppText>
          {message && (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          )}
          <DoubleTapGuard style={styles.content}>{children}</DoubleTapGuard>
        </View>
      </ScrollContent>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.scene,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  art: { alignItems: 'center' },
  content: { gap: spacing.sm, marginTop: spacing.sm },
});
