import { useContext, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_WALL_NOTE_LENGTH } from '../../../constants/social';
import { ScrollRevealContext } from '../../../context/ScrollRevealContext';
import { normalizeText } from '../../../services/social/inputSchemas';
import { colors, spacing, typography } from '../../../theme';
import { countCharacters } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { PAPERS } from '../socialPalette';
import { StickyPaper } from './StickyPaper';

/** A text input drawn as a sticky note, with its character count. */
export const NoteField = ({ value, onChangeText }) => {
  const fieldRef = useRef(null);
  const { setFocusedField } = useContext(ScrollRevealContext);
  const characterCount = countCharacters(normalizeText(value));

  return (
    <View ref={fieldRef} collapsable={false}>
      <StickyPaper paper={PAPERS[0]} tiltDegrees={-1} style={styles.paper}>
        <TextInput
          aria-label="Your note"
          placeholder="Write something kind"
          value={value}
          autoFocus
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textOnLightMuted}
          selectionColor={colors.accent}
          onChangeText={onChangeText}
          onFocus={() => setFocusedField(fieldRef.current)}
          onBlur={() => setFocusedField(null)}
          style={styles.input}
        />
        <AppText variant="caption" color="outline">
          {`${characterCount}/${MAX_WALL_NOTE_LENGTH}`}
        </AppText>
      </StickyPaper>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { marginTop: spacing.xs, marginBottom: spacing.sm },
  input: {
    ...typography.heading,
    minHeight: 96,
    maxHeight: 200,
    padding: 0,
    color: colors.outline,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
