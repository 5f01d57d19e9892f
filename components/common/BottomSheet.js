import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsModalOpenContext } from '../../context/OpenModalContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, radii, spacing } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ModalRoot } from './ModalRoot';

const ANIMATION_DURATION_MS = 200;

/** Opens `sheetRef` once. As a component, it keeps other modals from re-rendering the sheet. */
const SheetOpener = ({ sheetRef }) => {
  const isModalOpen = useContext(IsModalOpenContext);
  const hasOpenedRef = useRef(false);

  // iOS silently drops a modal that is presented while another one is open.
  useEffect(() => {
    if (!isModalOpen && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      sheetRef.current.open();
    }
  }, [isModalOpen, sheetRef]);

  return null;
};

/**
 * A sheet that opens once it is mounted and no other modal is open. `onClose` is
 * called after it has closed by a drag, the back button or `ref.close()`. Render
 * its dialogs inside `children`.
 */
export const BottomSheet = ({ ref, label, onClose, children }) => {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  // The library's drag handler keeps the first `onClose` that it is given.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useImperativeHandle(ref, () => ({ close: () => sheetRef.current?.close() }));

  return (
    <>
      <SheetOpener sheetRef={sheetRef} />
      <RBSheet
        ref={sheetRef}
        draggable
        closeOnPressBack
        height={height}
        openDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
        // Never 0: a nested dialog must be gone before iOS dismisses the sheet.
        closeDuration={ANIMATION_DURATION_MS}
        onClose={() => onCloseRef.current()}
        customAvoidingViewProps={{ behavior: 'padding' }}
        customModalProps={{
          'aria-label': label,
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        customStyles={{
          wrapper: [styles.wrapper, { paddingTop: insets.top + spacing.md }],
          container: styles.container,
          draggableIcon: styles.handle,
        }}
      >
        <ModalRoot>
          <DoubleTapGuard
            style={[styles.content, { paddingBottom: insets.bottom }]}
          >
            {children}
          </DoubleTapGuard>
        </ModalRoot>
      </RBSheet>
    </>
  );
};

const styles = StyleSheet.create({
  wrapper: { backgroundColor: colors.scrim },
  // The sheet shrinks to the space between the status bar and the keyboard.
  container: {
    flexShrink: 1,
    borderTopLeftRadius: radii.scene,
    borderTopRightRadius: radii.scene,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.textOnLightMuted },
  content: { flex: 1 },
});
