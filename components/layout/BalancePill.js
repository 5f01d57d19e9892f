import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectBalance } from '../../store/walletSlice';
import { colors, radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { RollIcon } from '../art/RollIcon';
import { AppText } from '../common/AppText';

const MIN_ABBREVIATED_BALANCE = 100_000;
const MILLION = 1_000_000;

const formatBalance = balance => {
  if (balance >= MILLION) {
    return `${Math.floor((10 * balance) / MILLION) / 10}M`;
  }
  return balance < MIN_ABBREVIATED_BALANCE
    ? formatInteger(balance)
    : `${Math.floor(balance / 1000)}k`;
};

export const BalancePill = memo(() => {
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
});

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
