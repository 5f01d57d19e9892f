import { useSelector } from 'react-redux';
import { SpotIllustration } from '../components/art/SpotIllustration';
import { StateMessage } from '../components/common/StateMessage';
import { StackScreen } from '../components/layout/StackScreen';
import { FriendWall } from '../components/social/wall/FriendWall';
import { MyWall } from '../components/social/wall/MyWall';
import { selectFriend } from '../store/social/socialSelectors';

/** The user's wall, or that of the friend in `route.params.ownerId`. */
export const WallScreen = ({ route }) => {
  const ownerId = route.params?.ownerId;
  const friend = useSelector(state => selectFriend(state, ownerId));

  if (!ownerId) {
    return <MyWall />;
  }
  if (friend) {
    return <FriendWall key={ownerId} friend={friend} />;
  }
  return (
    <StackScreen title="Wall">
      <StateMessage
        art={<SpotIllustration name="friends" />}
        title="This wall is closed"
        message="You’re no longer on each other’s friends lists."
      />
    </StackScreen>
  );
};
