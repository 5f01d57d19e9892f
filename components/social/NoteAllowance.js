import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeRemainingNotes } from '../../services/social/socialText';
import { selectAllowance } from '../../store/social/socialSelectors';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { PAPERS } from './socialPalette';

/** Today's notes as a row of small papers, and the number that is left. */
export const NoteAllowance = ({ style }) => {
  const allowance = useSelector(selectAllowance);
  return (
    <View style={[styles.row, style]}>
      <View aria-hidden style={styles.papers}>
        {Array.from({ length: allowance.noteLimit }, (_, index) => (
          <View
            key={index}
            style={[
              styles.paper,
              index < allowance.remainingNotes
                ? { backgroundColor: PAPERS[index % PAPERS.length].fill }
                : styles.usedPaper,
            ]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {describeRemainingNotes(allowance)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  papers: { flexDirection: 'row', gap: 3 },
  paper: {
    width: 11,
    height: 11,
    borderRadius: 2,
    transform: [{ rotate: '-6deg' }],
  },
  usedPaper: { borderWidth: 1, borderColor: colors.textMuted },
  text: { flexShrink: 1 },
});
