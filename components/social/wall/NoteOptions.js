import { StyleSheet } from 'react-native';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import {
  blockNoteAuthor,
  deleteNote,
  reportNote,
} from '../../../store/social/socialThunks';
import { spacing } from '../../../theme';
import { ActionDialog } from '../ActionDialog';
import { createBlockAction } from '../createBlockAction';
import { StickyNote } from './StickyNote';

export const NoteOptions = ({ note, onClose }) => {
  const isCompact = useIsCompactLayout();
  const authorName = note.fromId ? note.authorName : 'the sender';
  return (
    <ActionDialog
      art={
        !isCompact && (
          <StickyNote note={{ ...note, isNew: false }} style={styles.note} />
        )
      }
      title={`From ${note.fromId ? authorName : 'a former friend'}`}
      actions={[
        {
          title: 'Remove note',
          icon: 'trash-can-outline',
          question: 'Remove this note?',
          explanation: 'It comes off your wall for good.',
          confirmTitle: 'Remove',
          thunk: deleteNote(note.id),
          successMessage: 'Note removed',
        },
        {
          title: 'Report note',
          icon: 'flag-outline',
          question: 'Report this note?',
          explanation:
            'It comes off your wall, and a copy goes to Twoply for review. The sender isn’t told.',
          confirmTitle: 'Report',
          thunk: reportNote(note.id),
          successMessage: 'Note reported and removed',
        },
        createBlockAction(authorName, blockNoteAuthor(note.id)),
      ]}
      onClose={onClose}
    />
  );
};

const styles = StyleSheet.create({
  note: { width: '80%', marginVertical: spacing.md },
});
