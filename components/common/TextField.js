import { useContext, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollRevealContext } from '../../context/ScrollRevealContext';
import { colors, fonts, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** A labelled input. `counter` is shown opposite the label, such as "12/500". */
export const TextField = ({
  label,
  counter,
  error,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const fieldRef = useRef(null);
  const { setFocusedField } = useContext(ScrollRevealContext);

  const handleFocus = event => {
    setFocusedField(fieldRef.current);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setFocusedField(null);
    onBlur?.(event);
  };

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {counter && (
          <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
            {counter}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          error && styles.invalidInput,
          inputStyle,
        ]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multilineInput: { minHeight: 92, maxHeight: 180, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
});
