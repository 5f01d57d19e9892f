import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { Companion } from '../../art/companions/Companion';
import { AppText } from '../../common/AppText';
import { PAPERS } from '../socialPalette';
import { CorkBoard } from './CorkBoard';
import { StickyNote } from './StickyNote';
import { StickyPaper } from './StickyPaper';

const EmptyBoard = ({ title, message }) => (
  <View style={styles.emptyBoard}>
    <StickyPaper paper={PAPERS[0]} tiltDegrees={-3} style={styles.emptyPaper}>
      <Companion size={104} />
      <AppText variant="heading" color="outline" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="outline" align="center">
        {message}
      </AppText>
    </StickyPaper>
  </View>
);

/** Pins `notes` to a cork board. `emptyState` is `{title, message}`. */
export const NoteBoard = ({ notes, emptyState, onNotePress }) => {
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  return (
    <CorkBoard>
      {notes.length === 0 && <EmptyBoard {...emptyState} />}
      <View style={styles.grid}>
        {notes.map((note, index) => (
          <StickyNote
            key={note.id}
            note={note}
            onPress={onNotePress && (() => onNotePress(note))}
            style={[
              styles.note,
              !hasLargeText && styles.halfWidthNote,
              index % 2 === 1 && styles.loweredNote,
            ]}
          />
        ))}
      </View>
    </CorkBoard>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  note: { width: '100%', marginVertical: spacing.sm },
  halfWidthNote: { width: '47.5%' },
  loweredNote: { marginTop: spacing.screen },
  emptyBoard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  emptyPaper: {
    alignItems: 'center',
    maxWidth: 240,
    gap: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
