import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { Companion } from '../../art/companions/Companion';
import { AppText } from '../../common/AppText';
import { PAPERS } from '../socialPalette';
import { CorkBoard } from './CorkBoard';
import { StickyNote } from './StickyNote';
import { StickyPaper } from './StickyPaper';

const MIN_TWO_COLUMN_WIDTH = 360;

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

/**
 * A cork board on which `notes` scroll, below `children`. `emptyState` is
 * `{title, message}`.
 */
export const NoteBoard = ({ notes, emptyState, onNotePress, children }) => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount =
    width < MIN_TWO_COLUMN_WIDTH || fontScale > COMPACT_FONT_SCALE ? 1 : 2;
  const hasColumns = columnCount > 1;

  return (
    <CorkBoard>
      <FlatList
        // A list cannot change its number of columns without remounting.
        key={columnCount}
        data={notes}
        numColumns={columnCount}
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        columnWrapperStyle={hasColumns ? styles.row : undefined}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={<EmptyBoard {...emptyState} />}
        renderItem={({ item, index }) => (
          <StickyNote
            note={item}
            onPress={onNotePress && (() => onNotePress(item))}
            style={[
              styles.note,
              hasColumns && styles.halfWidthNote,
              index % columnCount === 1 && styles.loweredNote,
            ]}
          />
        )}
      />
    </CorkBoard>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  header: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { alignItems: 'flex-start', justifyContent: 'space-between' },
  note: { marginVertical: spacing.sm },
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
