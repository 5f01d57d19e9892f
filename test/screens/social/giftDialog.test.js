import { screen } from '@testing-library/react-native';
import { enterText, press } from '../../helpers/renderApp';
import { expectText, openFriends } from './helpers';

const SEND_ROLLS = 'Send rolls to Demo friend';
const AMOUNT_FIELD = 'Rolls, from 1 to 50';

const sendGifts = async amounts => {
  for (const amount of amounts) {
    await press(SEND_ROLLS);
    await enterText(AMOUNT_FIELD, String(amount));
    await press(`Send ${amount} rolls`);
  }
};

const listDisabledPresets = () =>
  screen
    .getAllByRole('radio', { name: /^Gift of/, disabled: true })
    .map(({ props }) => props.accessibilityLabel);

test('presets above the balance are disabled', async () => {
  await openFriends(null, { balance: 10 });

  await press(SEND_ROLLS);

  expect(listDisabledPresets()).toEqual(['Gift of 25', 'Gift of 50']);
});

test('presets above today’s remaining allowance are disabled', async () => {
  await openFriends(null, { balance: 500 });
  await sendGifts([50, 25]);

  await press(SEND_ROLLS);

  expect(listDisabledPresets()).toEqual(['Gift of 50']);
});

test('a balance below the smallest preset is the initial amount', async () => {
  await openFriends(null, { balance: 3 });

  await press(SEND_ROLLS);

  expect(screen.getByLabelText(AMOUNT_FIELD)).toHaveDisplayValue('3');
});

test('a used-up allowance is explained in place of the form', async () => {
  await openFriends(null, { balance: 500 });
  await sendGifts([50, 50]);

  await press(SEND_ROLLS);

  expectText(/You’ve given all you can today/);
  expect(screen.queryByLabelText(AMOUNT_FIELD)).toBeNull();
});
