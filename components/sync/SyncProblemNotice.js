import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { runSync, turnOffSync } from '../../store/sync/syncThunks';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

/** `problem` comes from `getSyncProblem`. */
export const SyncProblemNotice = ({ problem }) => {
  const dispatch = useDispatch();
  const { runningCount } = useSelector(selectSyncStatus);
  const turnOffAction = useAsyncAction(
    () => dispatch(turnOffSync()),
    'That setting couldn’t be saved. Try again.',
  );
  const { isTransient, icon, title, message, relinkTitle } = problem;

  return (
    <>
      <Notice
        tone={isTransient ? 'info' : 'warning'}
        icon={icon}
        title={title}
        message={message}
      >
        {!isTransient && (
          <>
            {relinkTitle && (
              <TextButton
                title={relinkTitle}
                disabled={runningCount > 0}
                onPress={() => dispatch(runSync({ shouldRelink: true }))}
              />
            )}
            <TextButton title="Turn off sync" onPress={turnOffAction.run} />
          </>
        )}
      </Notice>
      <FieldError message={turnOffAction.error} />
    </>
  );
};
