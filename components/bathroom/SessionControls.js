import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasPassed } from '../../hooks/useHasPassed';
import { cancelSession, finishSession } from '../../store/visit/sessionThunks';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FieldError } from '../common/FieldError';
import { TextButton } from '../common/TextButton';
import { TimerText } from './TimerText';

// Finish appears where Start was, so a double tap on Start would reach it.
const DOUBLE_TAP_WINDOW_MS = 300;

export const SessionControls = ({ session }) => {
  const dispatch = useDispatch();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const [mountedAt] = useState(Date.now);
  const canFinish = useHasPassed(mountedAt + DOUBLE_TAP_WINDOW_MS);
  const finish = useAsyncAction(
    () => dispatch(finishSession()),
    'The timer couldn’t be stopped. Try again.',
  );
  const cancel = useAsyncAction(
    () => dispatch(cancelSession()),
    'The visit couldn’t be cancelled. Try again.',
  );

  return (
    <>
      <TimerText session={session} />
      <FieldError message={finish.error} />
      <Button
        size="large"
        title="Finish"
        disabled={!canFinish}
        onPress={finish.run}
        style={styles.finishButton}
      />
      <TextButton
        title="Cancel visit"
        onPress={() => setIsConfirmingCancel(true)}
      />
      {isConfirmingCancel && (
        <ConfirmDialog
          isDestructive
          title="Cancel this visit?"
          message="The timer stops and nothing is saved."
          confirmTitle="Discard visit"
          cancelTitle="Keep timing"
          error={cancel.error}
          onConfirm={cancel.run}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ finishButton: { opacity: 1 } });
