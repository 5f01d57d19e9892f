import { fireEvent, screen } from '@testing-library/react-native';
import { silenceWarnings } from '../../helpers/logging';
import { enterText, press } from '../../helpers/renderApp';
import { setTime } from '../../helpers/time';
import { openHistory, queryMonthTitle, queryRows } from './helpers';

const addPastVisit = async localDate => {
  await press('Add past visit');
  await enterText('Date', localDate);
  await enterText('Time', '07:30');
  await enterText('Minutes', '4');
  await enterText('Seconds', '5');
  await press('Type 4, Smooth and soft');
  await press('Save');
};

test('Acceptance check 1: a fresh install has an empty History and 0 rolls', async () => {
  await openHistory([]);
  expect(
    screen.getByText('No visits yet — tap Start next time.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('0 rolls')).toBeOnTheScreen();
});

test('Acceptance check 5: a past visit appears on the calendar and earns no rolls', async () => {
  await openHistory([]);
  await addPastVisit('2026-06-16');
  expect(screen.getByLabelText(/^Tuesday 16 June, 1 visit/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Visit at 07:30, Type 4, Smooth and soft, 4 min 5 s'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('0 rolls')).toBeOnTheScreen();
});

test('History follows a visit that is added to another month', async () => {
  await openHistory([{}]);
  await addPastVisit('2026-03-02');
  expect(queryMonthTitle('March 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Visit at 07:30/)).toBeOnTheScreen();
});

test('Add past visit starts on the selected day', async () => {
  await openHistory([{}]);
  await press(/^Friday 5 June/);
  expect(screen.getByText('No visits on this day')).toBeOnTheScreen();
  await press('Add past visit');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2026-06-05');
});

test('a Chicago visit at 19:00 on 15 January is listed on the 15th', async () => {
  setTime('2026-01-20T18:00:00Z');
  await openHistory(
    [{ at: '2026-01-15T19:00:00-06:00', utcOffsetMinutes: -360 }],
    { timeZone: 'America/Chicago' },
  );
  expect(
    screen.getByLabelText(/^Thursday 15 January, 1 visit/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Thu 15 Jan')).toBeOnTheScreen();
  expect(screen.getByText('19:00')).toBeOnTheScreen();
});

test('a row shows the shade, flags, blood, feeling and note', async () => {
  await openHistory([
    {
      urineColour: 6,
      urineFlags: ['pinkRed'],
      bloodSeen: true,
      durationSec: 0,
      feeling: 'urgent',
      note: 'Beetroot',
    },
  ]);
  for (const text of [
    'Colour 6 · Honey',
    'Pink or red',
    'Blood seen',
    'Not timed · Urgent',
    '“Beetroot”',
  ]) {
    expect(queryRows()[0]).toHaveTextContent(text, { exact: false });
  }
});

test('a month of 310 visits renders only its first rows', async () => {
  setTime('2026-05-31T20:00:00Z');
  await openHistory(
    Array.from({ length: 310 }, (_, index) => ({
      at: new Date(
        Date.UTC(2026, 4, 1 + (index % 31), Math.floor(index / 31)),
      ).toISOString(),
    })),
  );
  expect(screen.getByText('310 visits in May')).toBeOnTheScreen();
  expect(queryRows().length).toBeLessThanOrEqual(10);
});

test('a day in Insights opens in History, each time it is pressed', async () => {
  await openHistory(
    ['16T07', '16T09', '16T11', '17T05', '17T06'].map(time => ({
      at: `2026-06-${time}:00:00Z`,
      urineColour: 2,
    })),
    { isMember: true },
  );
  for (let attempt = 0; attempt < 2; attempt++) {
    await press('Insights');
    fireEvent(screen.getByTestId('urine-day-columns'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    await press(/^Wednesday 17 June: colours/);
    expect(queryRows()).toHaveLength(2);
    await press('Show the whole month');
  }
});

describe('when storage fails', () => {
  silenceWarnings();

  test('a month shows an error, and a retry loads it', async () => {
    const { database } = await openHistory([
      { at: '2026-04-04T10:00:00Z' },
      {},
    ]);
    database.failWhen(() => true);
    // The adjacent month was preloaded before the failure.
    await press('Previous month');
    await press('Previous month');
    expect(screen.getByText('This month couldn’t be loaded')).toBeOnTheScreen();
    expect(queryRows()).toHaveLength(0);
    database.stopFailing();
    await press('Try again');
    expect(screen.getByLabelText(/^Visit at 10:00/)).toBeOnTheScreen();
  });
});
