import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, radii, spacing } from '../../theme';
import { ModalRoot } from './ModalRoot';

const ANIMATION_DURATION_MS = 200;

/**
 * A sheet that opens when mounted. `onClose` is called after it has closed by a
 * drag, the back button or `ref.close()`. Render its dialogs inside `children`.
 */
export const BottomSheet = ({ ref, label, onClose, children }) => {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  // The library's drag handler keeps the first `onClose` that it is given.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => sheetRef.current.open(), []);
  useImperativeHandle(ref, () => ({ close: () => sheetRef.current?.close() }));

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      height={height}
      openDuration={duration}
      closeDuration={duration}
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
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>
          {children}
        </View>
      </ModalRoot>
    </RBSheet>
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
