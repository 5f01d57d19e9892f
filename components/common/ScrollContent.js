import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FocusedFieldContext } from '../../context/FocusedFieldContext';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { spacing } from '../../theme';

/** The padded, scrolling body of a screen, sheet or modal. */
export const ScrollContent = ({ ref, contentStyle, ...otherProps }) => {
  const scrollRef = useRef(null);
  const { setFocusedField, scrollViewProps } = useFocusedFieldScroll(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current, []);

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollRef}
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollViewProps}
        {...otherProps}
      />
    </FocusedFieldContext>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
});
