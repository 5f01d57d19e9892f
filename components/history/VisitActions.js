import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';

/** `deletion` is the result of `useAsyncAction`. */
export const VisitActions = ({ deletion, onEdit }) => (
  <View style={styles.footer}>
    <FieldError message={deletion.error} />
    <View style={styles.buttons}>
      <Button
        title="Delete"
        label="Delete visit"
        icon="trash-can-outline"
        variant="secondary"
        isBusy={deletion.isBusy}
        onPress={() => deletion.run()}
        style={styles.button}
      />
      <Button
        title="Edit"
        label="Edit visit"
        icon="pencil"
        disabled={deletion.isBusy}
        onPress={onEdit}
        style={styles.button}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
