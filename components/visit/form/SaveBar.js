import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { FieldError } from '../../common/FieldError';

const SAVE_FAILURE_MESSAGE =
  'This visit couldn’t be saved. Your entries are still here. Check that your phone has free space, then try again.';

/** Submits the enclosing form to `onSave(fields)`, or else calls `onInvalid(errors)`. */
export const SaveBar = ({ title, onSave, onInvalid }) => {
  const { haptics } = usePlatform();
  const { handleSubmit } = useFormContext();

  const saveFields = async fields => {
    await onSave(fields);
    haptics.playSuccess();
  };

  const reportErrors = errors => {
    haptics.playError();
    onInvalid(errors);
  };

  const submit = useGuardedAction(
    () => handleSubmit(saveFields, reportErrors)(),
    SAVE_FAILURE_MESSAGE,
  );

  return (
    <View style={styles.bar}>
      <FieldError message={submit.error} />
      <Button title={title} onPress={submit.run} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
