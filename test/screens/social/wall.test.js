import { fireEvent, screen } from '@testing-library/react-native';
import { grantMembership } from '../../helpers/membership';
import { enterText, press, renderApp } from '../../helpers/renderApp';
import { createFriendship, injectRouteFault } from '../../helpers/social';
import { expectText, openFriends, setOnline } from './helpers';

const openFriendWall = async prepare => {
  const friendship = await openFriends(prepare);
  await press('Visit wall of Demo friend');
  return friendship;
};

const postNote = async text => {
  await press('Post a note');
  await enterText('Your note', text);
  await press('Pin to wall');
};

const postNotes = async noteCount => {
  for (let index = 1; index <= noteCount; index++) {
    await postNote(`Note ${index}`);
  }
};

const launchWithNote = async (text = 'Hello') => {
  const friendship = await createFriendship();
  await friendship.friend.sendNote(text);
  await renderApp(friendship.platform);
  return friendship;
};

test('Acceptance check 8: a free user’s fourth note is blocked with the upsell', async () => {
  const { friend } = await openFriendWall();
  await postNotes(3);
  expectText('No notes left today');

  await press('Post a note');
  expectText(/Members can send 6 a day/);
  expect(screen.queryByLabelText('Your note')).toBeNull();
  expect(await friend.api.listNotes()).toHaveLength(3);

  await press('See membership');
  expect(screen.getByLabelText(/^Restore/)).toBeOnTheScreen();
});

test('Acceptance check 8: a member’s fourth to sixth notes succeed', async () => {
  const { friend } = await openFriendWall(({ platform }) =>
    grantMembership(platform),
  );
  await postNotes(6);
  await press('Post a note');

  expect(await friend.api.listNotes()).toHaveLength(6);
  expectText('That’s today’s 6 notes');
  expect(screen.queryByLabelText('See membership')).toBeNull();
});

test('the composer states the posting rules and links to the terms', async () => {
  const termsUrl = 'https://example.com/terms';
  const { platform } = await openFriendWall(friendship => {
    friendship.platform.config = { ...friendship.platform.config, termsUrl };
  });
  const openUrl = jest.spyOn(platform.linking, 'openUrl');
  await press('Post a note');

  fireEvent.press(screen.getByText('terms of use'));

  expectText(/^By posting, you agree/);
  expect(openUrl).toHaveBeenCalledWith(termsUrl);
});

test('a note with a blocked word is not sent, and keeps its text', async () => {
  const { friend } = await openFriendWall();
  await postNote('oh shit');

  expectText(/doesn’t allow/);
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('oh shit');
  expect(await friend.api.listNotes()).toEqual([]);
});

test('cancelling a written note asks first', async () => {
  await openFriendWall();
  await press('Post a note');
  await enterText('Your note', 'Half a thought');
  await press('Cancel');
  await press('Keep writing');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('an offline note is shown as pending until it is sent', async () => {
  const { platform } = await openFriendWall();
  await setOnline(platform, false);
  await postNote('Later');
  expectText('Waiting to send');

  await setOnline(platform, true);
  expect(screen.queryByText('Waiting to send')).toBeNull();
  expectText('Later');
});

test('a refused note can be edited and sent again', async () => {
  const { platform, friend } = await openFriendWall();
  const body = { code: 'invalid_text', message: 'That cannot be shown.' };
  injectRouteFault(platform, 'POST /notes', {
    response: { status: 422, body },
  });
  await postNote('First try');
  platform.http.clearFaults();

  await press('Edit: Note to Demo friend');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('First try');
  await enterText('Your note', 'Second try');
  await press('Pin to wall');

  expect(await friend.api.listNotes()).toMatchObject([{ text: 'Second try' }]);
  expect(screen.queryByLabelText(/^Discard/)).toBeNull();
});

test('a new note shows a toast without its text', async () => {
  await launchWithNote();
  expectText('New note on your wall');
  expect(screen.queryByText('Hello')).toBeNull();
});

test('a note that is read offline is marked on the server later', async () => {
  const { platform, user } = await launchWithNote();
  await setOnline(platform, false);
  await press('Your wall, 1 unread note');
  expectText('New');
  await press('Back');
  expect(screen.getByLabelText('Your wall')).toBeOnTheScreen();

  await setOnline(platform, true);
  expect((await user.api.listNotes())[0].readAt).not.toBeNull();
});

test('a blocked word in a received note is masked', async () => {
  await launchWithNote('oh shit');
  await press(/^Your wall/);
  expectText('oh ****');
});

test.each([
  ['Remove note', 'Remove', { reportCount: 0, friendCount: 1 }],
  ['Report note', 'Report', { reportCount: 1, friendCount: 1 }],
  ['Block Demo friend', 'Block', { reportCount: 0, friendCount: 0 }],
])('"%s" takes the note off the wall', async (option, confirm, expected) => {
  const { platform, user } = await launchWithNote();
  for (const label of [/^Your wall/, /Hello$/, option, confirm]) {
    await press(label);
  }

  expectText('No notes yet');
  expect(await user.api.listNotes()).toEqual([]);
  expect({
    reportCount: platform.http.server.tables.reports.length,
    friendCount: (await user.api.listFriends()).length,
  }).toEqual(expected);
});

test('removing a note offline says so and keeps the note', async () => {
  const { platform } = await launchWithNote();
  await setOnline(platform, false);
  for (const label of [/^Your wall/, /Hello$/, 'Remove note', 'Remove']) {
    await press(label);
  }
  expectText(/couldn’t reach its server/);

  await press('Cancel');
  expectText('Hello');
});
