import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectToast, toastHidden } from '../../store/toastSlice';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
const HEADER_CLEARANCE = 74;

/** Shows the toast under the header, clear of the keyboard and of main buttons. */
export const ToastHost = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);
  const isError = toast?.tone === 'error';
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timerId = setTimeout(
      () => dispatch(toastHidden()),
      toast.button || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [dispatch, isError, toast]);

  if (!toast) {
    return null;
  }

  const handlePress = () => {
    dispatch(toastHidden());
    dispatch(toast.button.action);
  };

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        !toast.button && styles.passiveToast,
        { top: insets.top + HEADER_CLEARANCE },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'badge' : 'primary'}
      />
      <AppText variant="control" color="textOnLight" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.button && (
        <>
          <TextButton
            title={toast.button.title}
            color="primary"
            onPress={handlePress}
          />
          <IconButton
            icon="close"
            size={20}
            color="textOnLightMuted"
            label="Dismiss"
            onPress={() => dispatch(toastHidden())}
            style={styles.dismissButton}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.lightSurfaceRaised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
  },
  dismissButton: { marginHorizontal: -spacing.sm },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
});
