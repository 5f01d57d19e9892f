import { useSelector } from 'react-redux';
import { TabScreen } from '../components/layout/TabScreen';
import { ConnectionNotice } from '../components/social/ConnectionNotice';
import { AddFriendForm } from '../components/social/friends/AddFriendForm';
import { FriendList } from '../components/social/friends/FriendList';
import { InviteCard } from '../components/social/friends/InviteCard';
import { NoProfileState } from '../components/social/friends/NoProfileState';
import { OutboxList } from '../components/social/OutboxList';
import { useSocialRefresh } from '../hooks/social/useSocialRefresh';
import { selectProfile } from '../store/social/socialSelectors';

export const FriendsScreen = () => {
  const profile = useSelector(selectProfile);
  useSocialRefresh();

  return (
    <TabScreen title="Friends" subtitle="Swap notes and rolls">
      {profile ? (
        <FriendList>
          <ConnectionNotice />
          <InviteCard profile={profile} />
          <AddFriendForm />
          <OutboxList />
        </FriendList>
      ) : (
        <NoProfileState />
      )}
    </TabScreen>
  );
};
