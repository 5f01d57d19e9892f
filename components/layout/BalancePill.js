import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectBalance } from '../../store/walletSlice';
import { colors, radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { RollIcon } from '../art/RollIcon';
import { AppText } from '../common/AppText';

const MIN_ABBREVIATED_BALANCE = 100000;

const formatBalance = balance =>
  balance < MIN_ABBREVIATED_BALANCE
    ? formatInteger(balance)
    : `${formatInteger(Math.floor(balance / 1000))}k`;

export const BalancePill = () => {
  const balance = useSelector(selectBalance);
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(balance, 'roll')}
      style={styles.pill}
    >
      <RollIcon size={22} />
      <AppText variant="label" color="textOnLight" maxFontSizeMultiplier={1.2}>
        {formatBalance(balance)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: 34,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.pill,
  },
});
