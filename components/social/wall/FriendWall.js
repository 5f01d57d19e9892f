import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../../../hooks/social/useConnectivity';
import { useFriendWall } from '../../../hooks/social/useFriendWall';
import { isPending } from '../../../services/social/dailyLimits';
import { selectAllowance } from '../../../store/social/socialSelectors';
import { spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { LoadingState } from '../../common/LoadingState';
import { Notice } from '../../common/Notice';
import { TextButton } from '../../common/TextButton';
import { StackScreen } from '../../layout/StackScreen';
import { ConnectionNotice } from '../ConnectionNotice';
import { NoteAllowance } from '../NoteAllowance';
import { OutboxList } from '../OutboxList';
import { NoteBoard } from './NoteBoard';
import { NoteCapDialog } from './NoteCapDialog';
import { NoteComposer } from './NoteComposer';

const EMPTY_STATE = {
  title: 'Nothing pinned yet',
  message: 'Be the first to leave a note.',
};

const UNLOADED_STATE = {
  title: 'This wall can’t be shown',
  message: 'You can still post a note. It will be sent when it can be.',
};

export const FriendWall = ({ friend }) => {
  const wall = useFriendWall(friend.friendId);
  const isOnline = useIsOnline();
  const { remainingNotes } = useSelector(selectAllowance);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const isLoading = isOnline && !wall.isLoaded && !wall.errorMessage;

  return (
    <StackScreen title={friend.displayName} subtitle="Bathroom wall">
      {isLoading ? (
        <LoadingState label="Loading the wall" />
      ) : (
        <NoteBoard
          notes={wall.notes}
          emptyState={wall.isLoaded ? EMPTY_STATE : UNLOADED_STATE}
        >
          {!isOnline && <ConnectionNotice />}
          {isOnline && wall.errorMessage && (
            <Notice tone="warning" message={wall.errorMessage}>
              <TextButton title="Try again" onPress={wall.reload} />
            </Notice>
          )}
          <OutboxList
            filter={item => item.toId === friend.friendId && !isPending(item)}
          />
        </NoteBoard>
      )}
      <View style={styles.footer}>
        <NoteAllowance style={styles.allowance} />
        <Button
          title="Post a note"
          icon="note-edit-outline"
          onPress={() => setDialogName(remainingNotes > 0 ? 'composer' : 'cap')}
        />
      </View>
      {dialogName === 'composer' && (
        <NoteComposer friend={friend} onClose={closeDialog} />
      )}
      {dialogName === 'cap' && <NoteCapDialog onClose={closeDialog} />}
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  allowance: { alignSelf: 'center' },
});
