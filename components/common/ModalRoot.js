import { useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RegisterModalContext } from '../../context/OpenModalContext';
import { LockCover } from '../security/LockCover';

/**
 * Wraps the content of every `Modal`. A modal is a separate native window, so
 * it needs its own gesture root and lock cover.
 */
export const ModalRoot = ({ children }) => {
  const registerModal = useContext(RegisterModalContext);
  useEffect(registerModal, [registerModal]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {children}
      <LockCover />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
