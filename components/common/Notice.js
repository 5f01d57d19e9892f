import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const TONES = {
  info: { color: 'link', surface: 'primarySurface', icon: 'information' },
  warning: { color: 'warning', surface: 'warningSurface', icon: 'alert' },
  danger: { color: 'danger', surface: 'dangerSurface', icon: 'alert-circle' },
};

/** An inline advisory or status card. `children` are its actions. */
export const Notice = ({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  onDismiss,
  children,
}) => (
  <View style={[styles.card, { backgroundColor: colors[TONES[tone].surface] }]}>
    <Icon name={icon} color={TONES[tone].color} />
    <View style={styles.content}>
      {title && <AppText variant="label">{title}</AppText>}
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
    {onDismiss && (
      <IconButton
        icon="close"
        size={20}
        color="textSecondary"
        label={`Dismiss: ${title ?? message}`}
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg - 2,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.screen,
    marginBottom: -spacing.sm,
  },
  dismissButton: { margin: -11 },
});
