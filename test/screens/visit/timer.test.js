import { fireEvent, screen } from '@testing-library/react-native';
import { loadSessions } from '../../../services/visit/sessionService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  advanceTime,
  killApp,
  press,
  renderApp,
  setAppState,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { setTime } from '../../helpers/time';
import { listAllVisits, logVisits } from '../../helpers/visits';

const startAt = async isoTime => {
  const platform = await renderApp();
  setTime(isoTime);
  await press('Start');
  return platform;
};

const restartAt = async (platform, isoTime) => {
  killApp();
  setTime(isoTime);
  await renderApp(platform);
};

test('Acceptance check 2: a 65 s stool visit is listed today and earns 10 rolls', async () => {
  const platform = await renderApp();
  await press('Start');
  await advanceTime(65000);
  await press('Finish');
  await press('Stool');
  await press(/^Type 4,/);
  await press(/^Save/);
  await press('History');

  expect(await listAllVisits(platform)).toMatchObject([
    { durationSec: 65, bristol: 4, localDate: '2026-06-17' },
  ]);
  expect(screen.getByText(/1 min 5 s/)).toBeOnTheScreen();
  expect(screen.getByLabelText('10 rolls')).toBeOnTheScreen();
});

test('the timer shows 04:00 when the app is reopened four minutes after a kill', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');

  await restartAt(platform, '2026-06-17T08:04:00Z');

  expect(screen.getByText('04:00')).toBeOnTheScreen();
});

test('a session reopened after 3.5 hours is finished at 10,800 s for review', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');

  await restartAt(platform, '2026-06-17T11:30:00Z');

  expect(screen.getByText('Check the duration')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('180');
});

test('an expired session finishes when the app returns to the foreground', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');
  await setAppState(platform, 'background');
  setTime('2026-06-17T11:30:00Z');

  await setAppState(platform, 'active');

  expect(screen.getByText('Check the duration')).toBeOnTheScreen();
});

test('two taps on Start give one session', async () => {
  const platform = await renderApp();
  const startButton = screen.getByLabelText('Start');

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await waitUntilIdle();

  expect(await loadSessions(platform)).toMatchObject([{ state: 'running' }]);
});

test('the second tap of a double tap does not reach Finish', async () => {
  const platform = await renderApp();
  fireEvent.press(screen.getByLabelText('Start'));
  await advanceTime(100);

  await press('Finish');

  expect(await loadSessions(platform)).toMatchObject([{ state: 'running' }]);
});

test('a tick does not re-render the rest of the screen', async () => {
  await startAt('2026-06-17T08:00:00Z');
  const getRenderedProps = () =>
    ['Finish', 'Cancel visit', '0 rolls'].map(
      label => screen.getByLabelText(label).props,
    );
  const initialProps = getRenderedProps();

  await advanceTime(2000);

  expect(screen.getByText('00:02')).toBeOnTheScreen();
  getRenderedProps().forEach((props, index) =>
    expect(props).toBe(initialProps[index]),
  );
});

test('the timer shows 00:00 when the clock is set back', async () => {
  await startAt('2026-06-17T08:00:00Z');
  setTime('2026-06-17T07:00:00Z');

  await advanceTime(2000);

  expect(screen.getByText('00:00')).toBeOnTheScreen();
});

test('Finish works after the clock is set back', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');
  setTime('2026-06-17T07:00:00Z');

  await press('Finish');

  expect(await loadSessions(platform)).toMatchObject([
    { state: 'finished', durationSec: 0 },
  ]);
});

test('a confirmed Cancel discards the session', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');

  await press('Cancel visit');
  await press('Discard visit');

  expect(await loadSessions(platform)).toEqual([]);
});

test('a declined Cancel keeps the session', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');

  await press('Cancel visit');
  await press('Keep timing');

  expect(await loadSessions(platform)).toMatchObject([{ state: 'running' }]);
});

test('the companion suggests standing up after the long-sit time', async () => {
  const platform = await startAt('2026-06-17T08:00:00Z');

  await restartAt(platform, '2026-06-17T08:14:58Z');
  await advanceTime(2000);

  expect(screen.getByText(/Time to stand up/)).toBeOnTheScreen();
});

describe('when the app stays open past midnight', () => {
  beforeEach(async () => {
    const platform = await createTestPlatform();
    setTime('2026-06-17T23:59:50Z');
    await logVisits(platform, 8);
    await renderApp(platform);
    await advanceTime(10000);
    await waitUntilIdle();
  });

  test('the count of today’s visits returns to 0', () => {
    expect(screen.getByLabelText('0 visits today')).toBeOnTheScreen();
  });

  test('the next visit earns rolls again', async () => {
    await press('Log without timer');

    expect(screen.getByLabelText('Save · +10 rolls')).toBeOnTheScreen();
  });
});
