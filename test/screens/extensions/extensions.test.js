import { act, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { grantMembership } from '../../helpers/membership';
import {
  advanceTime,
  press,
  renderApp,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { listAllVisits } from '../../helpers/visits';
import { openSettings } from '../settings/helpers';

const runNativeEvent = async emitEvent => {
  await act(async () => emitEvent());
  await waitUntilIdle();
};

test('a Finish from the Lock Screen opens Log Visit', async () => {
  const { commandQueue } = await renderApp();
  await runNativeEvent(() => commandQueue.appendCommand({ type: 'start' }));

  await runNativeEvent(() => commandQueue.appendCommand({ type: 'finish' }));

  expect(screen.getByLabelText('Save · +10 rolls')).toBeOnTheScreen();
});

test('the link that launched the app opens its tab', async () => {
  const platform = await createTestPlatform();
  platform.incomingLinks.emitLink('twoply://history');

  await renderApp(platform);

  expect(screen.getByLabelText('History')).toBeSelected();
});

test.each([
  'twoply://log?bristol=4',
  'twoply://start',
  'twoply://bathroom?type=start',
  'twoply://constructor',
])('%s writes nothing', async url => {
  const platform = await renderApp();

  await runNativeEvent(() => platform.incomingLinks.emitLink(url));

  expect(await listAllVisits(platform)).toEqual([]);
  expect(platform.systemSurfaces.getSnapshot().session).toBeNull();
  expect(screen.getByLabelText('Bathroom')).toBeSelected();
});

test('a locked skin opens Membership', async () => {
  await openSettings();

  await press('Neon skin, members only');

  expect(screen.getByText(/^Yearly/)).toBeOnTheScreen();
});

test('a member’s skin reverts when the membership lapses', async () => {
  const platform = await createTestPlatform();
  grantMembership(platform, { expiresAt: Date.now() + 30000 });
  await openSettings(platform);
  await press('Neon skin');
  expect(screen.getByLabelText('Neon skin')).toBeChecked();

  await advanceTime(60000);

  expect(screen.getByLabelText('Classic skin')).toBeChecked();
});

test('without Live Activities, Settings links to the notification permission', async () => {
  const platform = await createTestPlatform();
  platform.systemSurfaces.hasLiveActivity = false;
  await openSettings(platform);

  await press('Timer notification');

  expect(screen.queryByText('Dynamic Island skin')).toBeNull();
  expect(platform.linking.openedUrls).toHaveLength(1);
});
