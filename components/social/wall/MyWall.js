import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMyWall } from '../../../hooks/social/useMyWall';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { Button } from '../../common/Button';
import { StackScreen } from '../../layout/StackScreen';
import { ConnectionNotice } from '../ConnectionNotice';
import { NoteBoard } from './NoteBoard';
import { NoteOptions } from './NoteOptions';

const EMPTY_STATE = {
  title: 'No notes yet',
  message: 'When a friend leaves you a note, it’s pinned here.',
};

export const MyWall = () => {
  const navigation = useNavigation();
  const notes = useMyWall();
  const [openNote, setOpenNote] = useState(null);

  return (
    <StackScreen
      title="Your wall"
      subtitle={notes.length > 0 ? formatCount(notes.length, 'note') : null}
    >
      <NoteBoard
        notes={notes}
        emptyState={EMPTY_STATE}
        onNotePress={setOpenNote}
      >
        <ConnectionNotice />
      </NoteBoard>
      {notes.length === 0 && (
        <Button
          title="Go to Friends"
          onPress={() => navigation.popTo('Tabs', { screen: 'Friends' })}
          style={styles.button}
        />
      )}
      {openNote && (
        <NoteOptions note={openNote} onClose={() => setOpenNote(null)} />
      )}
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
