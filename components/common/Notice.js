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
}) => {
  const { color, surface } = TONES[tone];
  const messageText = (
    <AppText color="textSecondary" style={styles.message}>
      {message}
    </AppText>
  );

  return (
    <View style={[styles.card, { backgroundColor: colors[surface] }]}>
      <View style={styles.header}>
        <Icon name={icon} color={color} />
        <View style={styles.title}>
          {title ? <AppText variant="label">{title}</AppText> : messageText}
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
      {title ? messageText : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg - 2,
    borderRadius: radii.card,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.screen,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  dismissButton: { margin: -11, marginLeft: -spacing.xs },
});
