import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { LOCK_METHODS } from '../../constants/lock';
import { selectLock } from '../../store/security/lockSlice';
import { unlockApp } from '../../store/security/lockThunks';
import { colors } from '../../theme';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';

const FAILURE_MESSAGE =
  'That didn’t work. Try again, or lock and unlock your phone first. Your records are safe.';

export const LockPanel = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { method, isAuthenticating, hasFailed } = useSelector(selectLock);
  const lockMethod = LOCK_METHODS[method];

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      accessibilityViewIsModal
      aria-modal
      role="dialog"
      aria-label="Twoply is locked"
      style={[
        StyleSheet.absoluteFill,
        styles.panel,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollContent focusable={false}>
        <StateMessage
          art={<SpotIllustration name="lock" size={200} />}
          title="Twoply is locked"
          message="Your records are for your eyes only."
        />
        <FieldError message={hasFailed ? FAILURE_MESSAGE : null} />
        <Button
          title={lockMethod ? `Unlock with ${lockMethod.name}` : 'Unlock'}
          icon={lockMethod?.icon}
          isBusy={isAuthenticating}
          onPress={() => dispatch(unlockApp())}
        />
      </ScrollContent>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background },
});
