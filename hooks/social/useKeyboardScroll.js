import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

/**
 * Scrolls a form to the top of its list when the keyboard opens for its field,
 * so that its button and error stay visible. `onLayout` goes on the form, whose
 * parent starts the list's content, and `inputRef` on its `TextInput`.
 */
export const useKeyboardScroll = listRef => {
  const inputRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) {
        listRef.current?.scrollToOffset({ offset: offsetRef.current });
      }
    });
    return () => subscription.remove();
  }, [listRef]);

  const onLayout = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.layout.y;
  };

  return { inputRef, onLayout };
};
