import { useDispatch } from 'react-redux';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../constants/social';
import { useFieldForm } from '../../../hooks/social/useFieldForm';
import { displayNameSchema } from '../../../services/social/inputSchemas';
import { renameProfile } from '../../../store/social/socialThunks';
import { countCharacters } from '../../../utils/text';
import { ConfirmDialog } from '../../common/ConfirmDialog';
import { TextField } from '../../common/TextField';

export const NameDialog = ({ displayName, onClose }) => {
  const dispatch = useDispatch();
  const form = useFieldForm({
    schema: displayNameSchema,
    initialValue: displayName,
    onSubmit: async name => {
      await dispatch(renameProfile(name));
      onClose();
    },
    failureMessage: 'Your name couldn’t be saved. Try again.',
  });

  return (
    <ConfirmDialog
      title="Your name"
      message="Only your friends see it. A nickname is fine."
      confirmTitle="Save name"
      isBusy={form.isBusy}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <TextField
        label="Display name"
        value={form.value}
        error={form.error}
        counter={`${countCharacters(form.value)}/${MAX_DISPLAY_NAME_LENGTH}`}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={form.setValue}
        onSubmitEditing={form.submit}
      />
    </ConfirmDialog>
  );
};
