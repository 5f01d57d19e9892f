import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../../context/PlatformContext';
import { useFieldForm } from '../../../hooks/social/useFieldForm';
import {
  normalizeText,
  noteTextSchema,
} from '../../../services/social/inputSchemas';
import { sendNote } from '../../../store/social/socialThunks';
import { ConfirmDialog } from '../../common/ConfirmDialog';
import { NoteField } from './NoteField';
import { PostingRules } from './PostingRules';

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
      <NoteField value={form.value} onChangeText={form.setValue} />
      <PostingRules />
    </ConfirmDialog>
  );
};
