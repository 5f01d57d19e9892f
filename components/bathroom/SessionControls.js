import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { cancelSession, finishSession } from '../../store/visit/sessionThunks';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { FieldError } from '../common/FieldError';
import { TextButton } from '../common/TextButton';
import { TimerText } from './TimerText';

export const SessionControls = ({ session }) => {
  const dispatch = useDispatch();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const finish = useGuardedAction(
    () => dispatch(finishSession()),
    'The timer couldn’t be stopped. Try again.',
  );
  const cancel = useGuardedAction(
    () => dispatch(cancelSession()),
    'The visit couldn’t be cancelled. Try again.',
  );

  return (
    <>
      <TimerText session={session} />
      <FieldError message={finish.error} />
      <DoubleTapGuard>
        <Button size="large" title="Finish" onPress={finish.run} />
      </DoubleTapGuard>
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
