import { useDispatch, useSelector } from 'react-redux';
import {
  useHasServer,
  useIsOnline,
} from '../../../hooks/social/useConnectivity';
import { selectSyncErrorMessage } from '../../../store/social/socialSelectors';
import { refreshSocial } from '../../../store/social/socialThunks';
import { SpotIllustration } from '../../art/SpotIllustration';
import { Button } from '../../common/Button';
import { LoadingState } from '../../common/LoadingState';
import { ScrollContent } from '../../common/ScrollContent';
import { StateMessage } from '../../common/StateMessage';

const Message = props => (
  <ScrollContent>
    <StateMessage art={<SpotIllustration name="offline" />} {...props} />
  </ScrollContent>
);

/** Shown until the server has given this phone a profile. */
export const NoProfileState = () => {
  const dispatch = useDispatch();
  const hasServer = useHasServer();
  const isOnline = useIsOnline();
  const errorMessage = useSelector(selectSyncErrorMessage);

  if (!hasServer) {
    return (
      <Message
        title="Friends isn’t available"
        message="This version of Twoply has no server to connect to. Logging, history and the shop work as usual."
      />
    );
  }
  if (!isOnline) {
    return (
      <Message
        title="You’re offline"
        message="Your invite code will be here as soon as you’re connected."
      />
    );
  }
  if (errorMessage) {
    return (
      <Message title="Friends couldn’t be loaded" message={errorMessage}>
        <Button title="Try again" onPress={() => dispatch(refreshSocial())} />
      </Message>
    );
  }
  return <LoadingState label="Loading friends" />;
};
