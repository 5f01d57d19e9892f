import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ScrollRevealContext } from '../../context/ScrollRevealContext';
import { useScrollReveal } from '../../hooks/useScrollReveal';
import { spacing } from '../../theme';

/** The padded, scrolling body of a screen, sheet or modal. */
export const ScrollContent = ({ ref, contentStyle, ...otherProps }) => {
  const scrollRef = useRef(null);
  const { reveal, scrollViewProps } = useScrollReveal(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current, []);

  return (
    <ScrollRevealContext value={reveal}>
      <ScrollView
        ref={scrollRef}
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollViewProps}
        {...otherProps}
      />
    </ScrollRevealContext>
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
