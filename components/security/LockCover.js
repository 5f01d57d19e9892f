import { BackHandler, Modal, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsLocked } from '../../store/security/lockSlice';
import { LockPanel } from './LockPanel';

/**
 * Covers its siblings while the app is locked. On iOS, the panel's
 * `accessibilityViewIsModal` keeps VoiceOver out of them; a native `View` ignores
 * `aria-modal`. On Android a modal window takes the focus and the back button.
 */
export const LockCover = () =>
  useSelector(selectIsLocked) && (
    <>
      <LockPanel />
      {Platform.OS !== 'ios' && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Twoply is locked"
          onRequestClose={() => BackHandler.exitApp()}
        >
          <LockPanel />
        </Modal>
      )}
    </>
  );
