import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { getSymptom } from '../../services/health/symptoms';
import {
  promptClosed,
  selectPromptedVisit,
} from '../../store/health/healthSlice';
import { confirmPrompt, disablePrompts } from '../../store/health/healthThunks';
import { selectIsLocked } from '../../store/security/lockSlice';
import { selectOpenDraft } from '../../store/visit/sessionSlice';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DialogPanel } from '../common/DialogPanel';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';

const PromptOverlay = ({ visit }) => {
  const dispatch = useDispatch();
  const { formatDay, formatStartTime } = useFormatters();
  const title = `Add ${getSymptom(visit)} to Health?`;
  const addAction = useAsyncAction(
    () => dispatch(confirmPrompt(visit)),
    'It couldn’t be added to Health. Your visit is saved. Try again.',
  );
  const disableAction = useAsyncAction(
    () => dispatch(disablePrompts()),
    'That setting couldn’t be saved. Try again.',
  );
  const closePrompt = () => {
    if (!addAction.isBusy) {
      dispatch(promptClosed(visit.id));
    }
  };
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closePrompt}
      style={StyleSheet.absoluteFill}
    >
      <DialogPanel
        art={<Icon name="heart-plus" size={40} color="link" />}
        title={title}
        message="Only the symptom and its time are added. Twoply never reads your Health data."
      >
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.visit}
        >
          {`Type ${visit.bristol} · ${formatDay(
            visit.localDate,
          )}, ${formatStartTime(visit)}`}
        </AppText>
        <FieldError message={addAction.error ?? disableAction.error} />
        <Button title="Add" isBusy={addAction.isBusy} onPress={addAction.run} />
        <Button
          title="Cancel"
          variant="secondary"
          disabled={addAction.isBusy}
          onPress={closePrompt}
        />
        <TextButton
          title="Don’t ask again"
          color="textMuted"
          disabled={addAction.isBusy}
          onPress={disableAction.run}
        />
      </DialogPanel>
    </View>
  );
};

/** Not a `Modal`: iOS cannot present one while the Log Visit sheet is closing. */
export const HealthPrompt = () => {
  const visit = useSelector(selectPromptedVisit);
  const openDraft = useSelector(selectOpenDraft);
  const isLocked = useSelector(selectIsLocked);
  return visit && !openDraft && !isLocked ? (
    <PromptOverlay key={visit.id} visit={visit} />
  ) : null;
};

const styles = StyleSheet.create({
  visit: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
