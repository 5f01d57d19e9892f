import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/social/useConnectivity';
import { selectSyncErrorMessage } from '../../store/social/socialSelectors';
import { refreshSocial } from '../../store/social/socialThunks';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

/** Says why the screen may be out of date. Renders nothing when it is current. */
export const ConnectionNotice = () => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const errorMessage = useSelector(selectSyncErrorMessage);

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-off-outline"
        message="You’re offline. Notes and rolls will be sent when you’re back."
      />
    );
  }
  return (
    errorMessage && (
      <Notice tone="warning" message={errorMessage}>
        <TextButton
          title="Try again"
          onPress={() => dispatch(refreshSocial())}
        />
      </Notice>
    )
  );
};
