import { blockFriend, removeFriend } from '../../../store/social/socialThunks';
import { ActionDialog } from '../ActionDialog';
import { createBlockAction } from '../createBlockAction';
import { FriendAvatar } from './FriendAvatar';

export const FriendOptions = ({
  friend: { friendId, displayName },
  onClose,
}) => (
  <ActionDialog
    art={<FriendAvatar friendId={friendId} size={80} />}
    title={displayName}
    actions={[
      {
        title: 'Remove friend',
        icon: 'account-minus-outline',
        question: `Remove ${displayName}?`,
        explanation:
          'You leave each other’s lists. Either of you can add the other again with a code.',
        confirmTitle: 'Remove',
        thunk: removeFriend(friendId),
        successMessage: `Removed ${displayName}`,
      },
      createBlockAction(displayName, blockFriend(friendId)),
    ]}
    onClose={onClose}
  />
);
