import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './FieldError';

/** A two-button question, visible while mounted. */
export const ConfirmDialog = ({
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
  ...dialogProps
}) => (
  <Dialog onClose={onCancel} {...dialogProps}>
    {children}
    <FieldError message={error} />
    <Button
      title={confirmTitle}
      variant={isDestructive ? 'danger' : 'primary'}
      isBusy={isBusy}
      onPress={onConfirm}
    />
    <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
  </Dialog>
);
