import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView, View } from 'react-native';
import { createHttpClient } from '../../../repositories/api/createHttpClient';
import { formatInviteCode } from '../../../services/social/socialText';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  enterText,
  killApp,
  press,
  renderApp,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { registerUser, restartPlatform } from '../../helpers/social';
import { expectText, openFriends, setOnline } from './helpers';

const CODE_FIELD = 'Enter a friend’s code';
const SEND_ROLLS = 'Send rolls to Demo friend';

test('the invite code can be copied and shared', async () => {
  const { platform, user } = await openFriends();
  await press('Copy code');
  await press('Share code');

  const code = formatInviteCode(user.inviteCode);
  expect(platform.clipboard.copiedTexts).toEqual([code]);
  expect(platform.share.getSharedTexts()).toEqual([
    expect.stringContaining(code),
  ]);
});

test('focusing the code field scrolls its form above the keyboard', async () => {
  await openFriends();
  View.prototype.measureLayout.mockImplementation((_, onSuccess) =>
    onSuccess(0, 400, 300, 100),
  );

  fireEvent(screen.getByLabelText(CODE_FIELD), 'focus');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  await waitUntilIdle();
  View.prototype.measureLayout.mockReset();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 208 });
});

test('with no rolls, the gift dialog says how to earn some', async () => {
  await openFriends();

  await press(SEND_ROLLS);

  expectText('You have no rolls to send. Log a visit to earn some.');
});

test('a code adds a friend and clears the field', async () => {
  const platform = await renderApp();
  const friend = await registerUser(platform);
  await press('Friends');
  expectText('No friends yet');

  await enterText(CODE_FIELD, friend.inviteCode.toLowerCase());
  await press('Add friend');

  expect(screen.getByLabelText(SEND_ROLLS)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
});

test('a wrong code shows the refusal and stays in the field', async () => {
  await openFriends();
  await enterText(CODE_FIELD, '0000-0000');
  await press('Add friend');

  expectText('That code did not match anyone.');
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('0000-0000');
});

test('a new display name reaches friends', async () => {
  const { friend } = await openFriends();
  await press(/^Change your name/);
  await enterText('Display name', ' Night owl ');
  await press('Save name');

  expectText('Your name: Night owl');
  expect(await friend.api.listFriends()).toMatchObject([
    { displayName: 'Night owl' },
  ]);
});

test('a blocked word in a friend’s name is masked', async () => {
  await openFriends(({ friend }) => friend.api.updateProfile('Big shit'));
  expectText('Big ****');
});

test('a gift is pending offline, and lowers the balance on reconnect', async () => {
  const { platform } = await openFriends(null, { balance: 30 });
  await setOnline(platform, false);
  for (const label of [SEND_ROLLS, 'Gift of 10', 'Send 10 rolls']) {
    await press(label);
  }
  expectText(/Waiting for a connection/);
  expect(screen.getByLabelText('30 rolls')).toBeOnTheScreen();

  await setOnline(platform, true);
  expect(screen.queryByText(/Waiting for a connection/)).toBeNull();
  expect(screen.getByLabelText('20 rolls')).toBeOnTheScreen();
});

test('a gift above the balance says how many more rolls are needed', async () => {
  await openFriends(null, { balance: 3 });
  await press(SEND_ROLLS);
  await enterText('Rolls, from 1 to 50', '5');
  await press('Send 5 rolls');

  expectText('You need 2 more rolls.');
});

test('a gift and a note that arrive together are both announced', async () => {
  const { platform, friend } = await openFriends();
  const gift = await friend.sendRolls(5);
  const note = await friend.sendNote('Hello');
  await act(async () => {
    platform.push.emitEvent({ type: 'gift', id: gift.id });
    platform.push.emitEvent({ type: 'note', id: note.id });
  });
  await waitUntilIdle();

  expectText(/sent you 5 rolls/);
  expectText(/New note on your wall/);
});

test('Add is disabled while the code field is empty', async () => {
  await openFriends();

  expect(screen.getByLabelText('Add friend')).toBeDisabled();
});

test('a pushed gift raises the balance and shows a toast', async () => {
  const { platform, friend } = await openFriends();
  const { id } = await friend.sendRolls(5);
  await act(async () => platform.push.emitEvent({ type: 'gift', id }));
  await waitUntilIdle();

  expectText('Demo friend sent you 5 rolls');
  expect(screen.getByLabelText('5 rolls')).toBeOnTheScreen();
});

test.each([
  ['Remove friend', 'Remove'],
  ['Block Demo friend', 'Block'],
])('"%s" ends the friendship after a confirmation', async (option, confirm) => {
  const { friend } = await openFriends();
  await press('Options for Demo friend');
  await press(option);
  expect(await friend.api.listFriends()).toHaveLength(1);
  await press(confirm);

  expectText('No friends yet');
  expect(await friend.api.listFriends()).toEqual([]);
});

test('friends and the wall are shown after an offline restart', async () => {
  const { platform } = await openFriends(({ friend }) => friend.sendNote('Hi'));
  killApp();
  const offlinePlatform = restartPlatform(platform);
  offlinePlatform.network.setOnline(false);
  await renderApp(offlinePlatform);
  expect(screen.getByLabelText('Your wall, 1 unread note')).toBeOnTheScreen();

  await press('Friends');
  expectText('Demo friend');
  expectText(/^You’re offline/);
});

test('a server error at first launch can be retried', async () => {
  const platform = await createTestPlatform();
  platform.http.injectFaults(() => ({ response: { status: 503 } }));
  await renderApp(platform);
  await press('Friends');
  expectText('Friends couldn’t be loaded');

  platform.http.clearFaults();
  await press('Try again');
  expectText('Your invite code');
});

test('a release without an HTTPS address says that Friends is unavailable', async () => {
  const http = createHttpClient({ apiUrl: null, requiresHttps: true });
  const platform = await renderApp(await createTestPlatform({ http }));
  await press('Start');
  await press('Friends');

  expectText('Friends isn’t available');
  expect(platform.secureStore.getEntries()).toEqual({});
});
