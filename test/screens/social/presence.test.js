import { screen } from '@testing-library/react-native';
import { PRESENCE_POLL_INTERVAL_MS } from '../../../constants/social';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  advanceTime,
  enterText,
  press,
  renderApp,
  setAppState,
} from '../../helpers/renderApp';
import {
  injectRouteFault,
  listRequests,
  registerUser,
} from '../../helpers/social';
import { listAllVisits } from '../../helpers/visits';
import { toggleSwitch } from '../settings/helpers';
import { setOnline } from './helpers';

const NO_COUNT = '— people sitting now';

test('the count includes other people, and the user after Start', async () => {
  const platform = await createTestPlatform();
  await (await registerUser(platform)).api.setPresence('sitting');
  await renderApp(platform);
  expect(screen.getByText('1 person sitting now')).toBeOnTheScreen();

  await press('Start');
  await advanceTime(2000);
  expect(screen.getByText('2 people sitting now')).toBeOnTheScreen();
});

test('Acceptance check 9: offline, a visit is logged and the count shows "—"', async () => {
  const platform = await renderApp();
  await setOnline(platform, false);

  for (const label of ['Start', 'Finish', /^Type 4,/, /^Save/]) {
    await press(label);
  }

  expect(await listAllVisits(platform)).toHaveLength(1);
  expect(screen.getByText(NO_COUNT)).toBeOnTheScreen();
});

test('a slow count shows "—"', async () => {
  const platform = await renderApp();
  expect(screen.getByText('0 people sitting now')).toBeOnTheScreen();

  injectRouteFault(platform, 'GET /presence/count', { responseDelayMs: 9000 });
  await advanceTime(PRESENCE_POLL_INTERVAL_MS + 3000);
  expect(screen.getByText(NO_COUNT)).toBeOnTheScreen();
});

test.each([
  ['on another tab', () => press('History')],
  ['in the background', platform => setAppState(platform, 'background')],
])('the count is not polled %s', async (_, leaveBathroom) => {
  const platform = await renderApp();
  await leaveBathroom(platform);
  await advanceTime(3 * PRESENCE_POLL_INTERVAL_MS);

  expect(listRequests(platform, 'GET /presence/count')).toHaveLength(1);
});

test('the Settings switch turns presence off', async () => {
  const platform = await renderApp();
  await press('Settings');
  await toggleSwitch('Count me while I’m sitting', false);
  await press('Back');
  await press('Start');

  expect(listRequests(platform, 'POST /presence')).toEqual([]);
});

test('no request during a full visit carries a visit field', async () => {
  const platform = await renderApp();
  await press('Start');
  await advanceTime(MS_PER_MINUTE);
  for (const label of [
    'Finish',
    'Both',
    /^Type 4,/,
    /^Colour 3,/,
    'Strained',
    'Blood seen',
    /^Note and scrolling app/,
  ]) {
    await press(label);
  }
  await enterText('Note', 'A private note');
  await enterText('Another app', 'A private app');
  await press(/^Save/);
  await advanceTime(MS_PER_MINUTE);

  const [visit] = await listAllVisits(platform);
  expect(visit).toMatchObject({ note: 'A private note', bloodSeen: true });
  const { requests } = platform.http;
  const { anonymousId, secret } = requests.find(({ body }) => body).body;
  // Routes, bodies, queries and header names are each compared in full.
  expect(
    new Set(requests.map(({ method, path }) => `${method} ${path}`)),
  ).toEqual(
    new Set([
      'POST /auth/token',
      'POST /presence',
      'GET /presence/count',
      'GET /profile',
      'GET /friends',
      'GET /notes',
      'GET /gifts',
    ]),
  );
  expect(requests.flatMap(({ body }) => body ?? [])).toEqual([
    { anonymousId, secret },
    { state: 'sitting' },
    { state: 'stood' },
  ]);
  expect(requests.flatMap(({ query }) => Object.keys(query))).toEqual([]);
  expect(
    new Set(requests.flatMap(({ headers }) => Object.keys(headers))),
  ).toEqual(new Set(['Accept', 'Authorization', 'Content-Type']));
  expect(JSON.stringify(requests)).not.toContain(visit.id);
});
