import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsLocked } from '../../store/security/lockSlice';
import { Deferred } from '../common/Deferred';
import { LockPanel } from './LockPanel';

/**
 * Android has no modal view, so a modal window takes TalkBack, the focus and the
 * back button. Windows stack in order of creation, so this one is deferred until
 * the modal that it covers exists. The inline panel hides the app until then.
 */
const LockWindow = () => (
  <>
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LockPanel />
    </View>
    <Deferred>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-modal
        aria-label="Twoply is locked"
        onRequestClose={() => BackHandler.exitApp()}
      >
        <LockPanel />
      </Modal>
    </Deferred>
  </>
);

/**
 * Covers its siblings while the app is locked. On iOS, the panel's
 * `accessibilityViewIsModal` keeps VoiceOver out of them; a native `View` ignores
 * `aria-modal`.
 */
export const LockCover = () =>
  useSelector(selectIsLocked) &&
  (Platform.OS === 'ios' ? <LockPanel /> : <LockWindow />);
