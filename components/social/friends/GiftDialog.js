import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_GIFT_ROLLS } from '../../../constants/social';
import { usePlatform } from '../../../context/PlatformContext';
import { useFieldForm } from '../../../hooks/social/useFieldForm';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { giftAmountSchema } from '../../../services/social/inputSchemas';
import {
  selectAllowance,
  selectSpendableRolls,
} from '../../../store/social/socialSelectors';
import { sendGift } from '../../../store/social/socialThunks';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { SpotIllustration } from '../../art/SpotIllustration';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { ConfirmDialog } from '../../common/ConfirmDialog';
import { Dialog } from '../../common/Dialog';
import { TextField } from '../../common/TextField';

const PRESET_AMOUNTS = [5, 10, 25, MAX_GIFT_ROLLS];

const describeGiftLimit = (spendableRolls, remainingRolls) => {
  if (spendableRolls === 0) {
    return 'You have no rolls to send. Log a visit to earn some.';
  }
  if (remainingRolls === 0) {
    return 'You’ve given all you can today. You can give more after midnight.';
  }
  const balanceText = `You have ${formatCount(
    spendableRolls,
    'roll',
  )} to spend`;
  return remainingRolls < spendableRolls
    ? `${balanceText}, and can give up to ${remainingRolls} today.`
    : `${balanceText}.`;
};

export const GiftDialog = ({ friend, onClose }) => {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const isCompact = useIsCompactLayout();
  const spendableRolls = useSelector(selectSpendableRolls);
  const { remainingRolls } = useSelector(selectAllowance);
  const maxAmount = Math.min(spendableRolls, remainingRolls);

  const form = useFieldForm({
    schema: giftAmountSchema,
    initialValue: String(Math.max(1, Math.min(PRESET_AMOUNTS[0], maxAmount))),
    onSubmit: async amount => {
      await dispatch(sendGift({ friend, amount }));
      haptics.playSuccess();
      onClose();
    },
    failureMessage: 'The gift couldn’t be saved. No rolls were sent.',
  });
  const { data: amount } = giftAmountSchema.safeParse(form.value);

  const dialogProps = {
    art: !isCompact && <SpotIllustration name="gift" size={120} />,
    title: `Send rolls to ${friend.displayName}`,
    message: describeGiftLimit(spendableRolls, remainingRolls),
  };

  // A gift that is being saved has already lowered `maxAmount`.
  if (maxAmount === 0 && !form.isBusy) {
    return (
      <Dialog {...dialogProps} onClose={onClose}>
        <Button title="OK" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmTitle={amount ? `Send ${formatCount(amount, 'roll')}` : 'Send'}
      isBusy={form.isBusy}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label="Amount" style={styles.presets}>
        {PRESET_AMOUNTS.map(preset => (
          <Chip
            key={preset}
            title={String(preset)}
            label={`Gift of ${preset}`}
            isSelected={preset === amount}
            disabled={preset > maxAmount}
            onPress={() => form.setValue(String(preset))}
            style={styles.preset}
          />
        ))}
      </View>
      <TextField
        label={`Rolls, from 1 to ${MAX_GIFT_ROLLS}`}
        value={form.value}
        error={form.error}
        keyboardType="number-pad"
        // Gives the iOS number pad a Done button.
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={form.setValue}
        style={styles.field}
      />
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: { flex: 1 },
  field: { marginBottom: spacing.sm },
});
