import { StyleSheet, Text } from 'react-native';
import { useSittingCount } from '../../hooks/social/useSittingCount';
import { colors } from '../../theme';
import { formatCount } from '../../utils/format';

/** Inline text for the Bathroom header's subtitle. */
export const PresenceCount = () => {
  const count = useSittingCount();
  if (count === null) {
    return <Text>— people sitting now</Text>;
  }
  return (
    <Text>
      <Text style={styles.liveDot}>● </Text>
      <Text>{`${formatCount(count, 'person', 'people')} sitting now`}</Text>
    </Text>
  );
};

const styles = StyleSheet.create({
  liveDot: { color: colors.link },
});
