import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_WALL_NOTE_LENGTH } from '../../../constants/social';
import { usePlatform } from '../../../context/PlatformContext';
import { useFieldForm } from '../../../hooks/social/useFieldForm';
import {
  normalizeText,
  noteTextSchema,
} from '../../../services/social/inputSchemas';
import { sendNote } from '../../../store/social/socialThunks';
import { colors, spacing, typography } from '../../../theme';
import { countCharacters } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { ConfirmDialog } from '../../common/ConfirmDialog';
import { PAPERS } from '../socialPalette';
import { PostingRules } from './PostingRules';
import { StickyPaper } from './StickyPaper';

/** Writes a note to `friend`, or edits and resends `refusedNote`. */
export const NoteComposer = ({ friend, refusedNote, onClose }) => {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const initialValue = refusedNote?.text ?? '';

  const form = useFieldForm({
    schema: noteTextSchema,
    initialValue,
    onSubmit: async text => {
      await dispatch(sendNote({ friend, text, replacedId: refusedNote?.id }));
      haptics.playSuccess();
      onClose();
    },
    failureMessage: 'The note couldn’t be saved. Try again.',
  });
  const normalizedText = normalizeText(form.value);

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard what you wrote?"
        confirmTitle="Discard"
        cancelTitle="Keep writing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <ConfirmDialog
      title={`A note for ${friend.displayName}`}
      message="Their other friends can read it too."
      confirmTitle="Pin to wall"
      isBusy={form.isBusy}
      error={form.error}
      onConfirm={form.submit}
      onCancel={() =>
        normalizedText === initialValue
          ? onClose()
          : setIsConfirmingDiscard(true)
      }
    >
      <StickyPaper paper={PAPERS[0]} tiltDegrees={-1} style={styles.paper}>
        <TextInput
          aria-label="Your note"
          placeholder="Write something kind"
          value={form.value}
          autoFocus
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textOnLightMuted}
          selectionColor={colors.accent}
          onChangeText={form.setValue}
          style={styles.input}
        />
        <AppText variant="caption" color="outline">
          {`${countCharacters(normalizedText)}/${MAX_WALL_NOTE_LENGTH}`}
        </AppText>
      </StickyPaper>
      <PostingRules />
    </ConfirmDialog>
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
