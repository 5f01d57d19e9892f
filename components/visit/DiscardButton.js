import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { TextButton } from '../common/TextButton';

export const DiscardButton = ({ onDiscard }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(async () => {
    await onDiscard();
    setIsConfirming(false);
  }, 'This visit couldn’t be discarded. Try again.');

  return (
    <>
      <TextButton
        title="Discard this visit"
        color="textMuted"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Discard this visit?"
          message="It won’t be added to your history."
          confirmTitle="Discard"
          cancelTitle="Keep it"
          error={discard.error}
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
