import { useContext, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ScrollRevealContext } from '../../../context/ScrollRevealContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useFieldForm } from '../../../hooks/social/useFieldForm';
import { useToast } from '../../../hooks/useToast';
import { inviteCodeSchema } from '../../../services/social/inputSchemas';
import { formatAuthorName } from '../../../services/social/socialText';
import { addFriend } from '../../../store/social/socialThunks';
import { fonts, spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { FieldError } from '../../common/FieldError';
import { TextField } from '../../common/TextField';

export const AddFriendForm = () => {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const formRef = useRef(null);
  const { setFocusedField } = useContext(ScrollRevealContext);

  const form = useFieldForm({
    schema: inviteCodeSchema,
    onSubmit: async inviteCode => {
      const { displayName } = await dispatch(addFriend(inviteCode));
      form.reset();
      Keyboard.dismiss();
      haptics.playSuccess();
      showToast({
        message: `You and ${formatAuthorName(displayName)} are friends`,
      });
    },
    failureMessage: 'That friend couldn’t be added. Try again.',
  });

  return (
    <View ref={formRef} collapsable={false} style={styles.form}>
      <View style={styles.row}>
        <TextField
          label="Enter a friend’s code"
          placeholder="XXXX-XXXX"
          value={form.value}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          // The whole form is revealed, because its error is outside the field.
          onFocus={() => setFocusedField(formRef.current)}
          onChangeText={form.setValue}
          onSubmitEditing={form.submit}
          style={styles.field}
          inputStyle={styles.input}
        />
        <Button
          title="Add"
          label="Add friend"
          disabled={form.value === ''}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      </View>
      <FieldError message={form.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: 52, fontFamily: fonts.medium, letterSpacing: 1 },
});
