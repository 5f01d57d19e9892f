import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FieldError } from '../common/FieldError';
import { LinkRow } from '../common/LinkRow';

/**
 * A menu of destructive actions. Choosing one turns the same dialog into its
 * confirmation. An action is `{title, icon, question, explanation, confirmTitle,
 * thunk, successMessage}`.
 */
export const ActionDialog = ({ art, title, actions, onClose }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [action, setAction] = useState(null);

  const confirmation = useAsyncAction(async () => {
    await dispatch(action.thunk);
    showToast({ message: action.successMessage });
    onClose();
  }, 'That didn’t work. Try again.');

  return (
    <Dialog
      art={art}
      title={action?.question ?? title}
      message={action?.explanation}
      onClose={onClose}
    >
      <FieldError message={confirmation.error} />
      {action ? (
        <Button
          title={action.confirmTitle}
          variant="danger"
          isBusy={confirmation.isBusy}
          onPress={confirmation.run}
        />
      ) : (
        actions.map(option => (
          <LinkRow
            key={option.title}
            title={option.title}
            icon={option.icon}
            onPress={() => setAction(option)}
          />
        ))
      )}
      <Button
        title={action ? 'Cancel' : 'Close'}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
};
