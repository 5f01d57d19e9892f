import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';

const MAX_DOT_COUNT = 5;
const DOT_SIZE = 5;

/** Filled for a visit with stool, and hollow for urine only. */
export const VisitDot = ({ hasStool }) => (
  <View style={[styles.dot, hasStool && styles.filledDot]} />
);

/** One dot for each visit. A plus replaces the last dot when they do not all fit. */
export const VisitDots = ({ visitCount, stoolCount }) => {
  const hasOverflow = visitCount > MAX_DOT_COUNT;
  const dotCount = hasOverflow ? MAX_DOT_COUNT - 1 : visitCount;
  return (
    <View style={styles.row}>
      {Array.from({ length: dotCount }, (_, index) => (
        <VisitDot key={index} hasStool={index < stoolCount} />
      ))}
      {hasOverflow && <Icon name="plus-thick" size={8} color="link" />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1.5, height: 8 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.link,
  },
  filledDot: { backgroundColor: colors.link },
});
