import { getButton, openTab, pressButton, restartApp } from '../helpers/app';
import { storeRolls } from '../helpers/records';
import { revealText } from '../helpers/settings';
import { callStandIn, mockApiResponse } from '../helpers/standIns';

const WIDE_NAME = 'W'.repeat(20);
const NAMES = [WIDE_NAME, 'Demo friend 🧻🦆', 'Demo'];
const NOTE_TEXTS = [
  'W'.repeat(80),
  '🧻🦆🚽',
  'Borrowed your rubber duck. It says hello and that it will be home by Friday 🦆 ok',
  'Nice streak!',
];

const createUuid = index =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

const MANY_FRIENDS = Array.from({ length: 8 }, (_, index) => ({
  friendId: createUuid(index),
  displayName: NAMES[index % NAMES.length],
  addedAt: '2026-05-01T10:00:00Z',
}));

const MANY_NOTES = MANY_FRIENDS.map(({ friendId, displayName }, index) => ({
  id: createUuid(100 + index),
  fromId: friendId,
  fromDisplayName: displayName,
  toId: createUuid(99),
  text: NOTE_TEXTS[index % NOTE_TEXTS.length],
  sentAt: '2026-05-02T10:00:00Z',
  readAt: index < 2 ? null : '2026-05-02T11:00:00Z',
}));

const openFriends = async page => {
  await openTab(page, 'Friends');
  await getButton(page, 'Copy code').waitFor();
};

const openDemoWall = async page => {
  await openFriends(page);
  await pressButton(page, 'Visit wall of Demo friend');
};

const postNote = async (page, text) => {
  await pressButton(page, 'Post a note');
  await page.getByLabel('Your note').fill(text);
  await pressButton(page, 'Pin to wall');
};

const setOffline = page => callStandIn(page, 'network', 'setOnline', false);

// The server accepts only current dates and tokens, so these use the real clock.
const createState = (name, steps, scenario) => ({
  name,
  scenario,
  time: null,
  steps,
});

/** A state with many friends and notes, the longest names and emoji. */
const createCrowdedState = (name, steps, rollCount = 0) =>
  createState(name, async page => {
    if (rollCount > 0) {
      await storeRolls(page, rollCount);
    }
    await mockApiResponse(page, '/friends', { json: MANY_FRIENDS });
    await mockApiResponse(page, '/notes', { json: MANY_NOTES });
    await restartApp(page);
    await getButton(page, /^Your wall, /).waitFor();
    await steps(page);
  });

const pressFriendButton = async (page, prefix) => {
  await openFriends(page);
  await getButton(page, `${prefix} ${WIDE_NAME}`).first().click();
};

const openGiftDialog = page => pressFriendButton(page, 'Send rolls to');

export const states = [
  createState('empty', async page => {
    await openFriends(page);
    await page.getByLabel('Enter a friend’s code').fill('ABC');
    await pressButton(page, 'Add friend');
  }),
  createState('load-failed', async page => {
    await page.route('**/profile', route => route.abort());
    await page.goto('/?scenario=empty');
    await openTab(page, 'Friends');
    await getButton(page, 'Try again').waitFor();
  }),
  createState('rename', async page => {
    await openFriends(page);
    await pressButton(page, /^Change your name/);
    await page.getByLabel('Display name').fill(`${WIDE_NAME}W`);
    await pressButton(page, 'Save name');
  }),
  createState(
    'gift-pending',
    async page => {
      await openFriends(page);
      await pressButton(page, 'Send rolls to Demo friend');
      await setOffline(page);
      await pressButton(page, 'Send 5 rolls');
      await revealText(page, /set aside/);
    },
    'friends',
  ),
  createCrowdedState('many', openFriends),
  createCrowdedState('gift', openGiftDialog, 20),
  createCrowdedState('gift-no-rolls', openGiftDialog),
  createCrowdedState('block', async page => {
    await pressFriendButton(page, 'Options for');
    await pressButton(page, /^Block /);
  }),
  createState('wall-empty', page => pressButton(page, 'Your wall')),
  createCrowdedState('wall-many', page => pressButton(page, /^Your wall/)),
  createCrowdedState('note-options', async page => {
    await pressButton(page, /^Your wall/);
    await getButton(page, /^New note/)
      .first()
      .click();
  }),
  createCrowdedState('note-composer', async page => {
    await pressFriendButton(page, 'Visit wall of');
    await pressButton(page, 'Post a note');
    await page.getByLabel('Your note').fill(NOTE_TEXTS[2]);
  }),
  createState(
    'note-refused',
    async page => {
      await openDemoWall(page);
      await page.route('**/notes', route =>
        route.request().method() === 'POST'
          ? route.fulfill({
              status: 409,
              headers: { 'access-control-allow-origin': '*' },
              json: {
                code: 'note_cap_reached',
                message: 'You’ve sent all of today’s notes.',
              },
            })
          : route.fallback(),
      );
      await postNote(page, NOTE_TEXTS[2]);
      await getButton(page, /^Discard/)
        .last()
        .waitFor();
    },
    'friends',
  ),
  createState(
    'note-pending',
    async page => {
      await openDemoWall(page);
      await page.getByText('Nothing pinned yet').waitFor();
      await setOffline(page);
      await postNote(page, NOTE_TEXTS[2]);
    },
    'friends',
  ),
  createState(
    'note-cap',
    async page => {
      await openDemoWall(page);
      for (const text of NOTE_TEXTS.slice(1)) {
        await postNote(page, text);
      }
      await pressButton(page, 'Post a note');
    },
    'friends',
  ),
];
