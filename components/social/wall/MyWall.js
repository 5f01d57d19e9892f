import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMyWall } from '../../../hooks/social/useMyWall';
import { formatCount } from '../../../utils/format';
import { Button } from '../../common/Button';
import { ScrollContent } from '../../common/ScrollContent';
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
      <ScrollContent>
        <ConnectionNotice />
        <NoteBoard
          notes={notes}
          emptyState={EMPTY_STATE}
          onNotePress={setOpenNote}
        />
        {notes.length === 0 && (
          <Button
            title="Go to Friends"
            onPress={() => navigation.popTo('Tabs', { screen: 'Friends' })}
          />
        )}
      </ScrollContent>
      {openNote && (
        <NoteOptions note={openNote} onClose={() => setOpenNote(null)} />
      )}
    </StackScreen>
  );
};
