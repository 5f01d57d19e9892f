import { fireEvent, screen } from '@testing-library/react-native';
import { loadSessions } from '../../../services/visit/sessionService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import {
  advanceTime,
  enterText,
  killApp,
  press,
  renderApp,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { listAllVisits, logVisit, logVisits } from '../../helpers/visits';

const TYPE_4 = /^Type 4,/;
const SAVE = /^Save/;

const finishTimedVisit = async givenPlatform => {
  const platform = await renderApp(givenPlatform);
  await press('Start');
  await press('Finish');
  return platform;
};

test('Acceptance check 6: a ninth visit today adds no rolls', async () => {
  const platform = await createTestPlatform();
  await logVisits(platform, 8);
  await finishTimedVisit(platform);

  await press(TYPE_4);
  await press('Save');

  expect(screen.getByLabelText('9 visits today')).toBeOnTheScreen();
  expect(screen.getByLabelText('80 rolls')).toBeOnTheScreen();
});

test('a visit of the last used kind takes four taps', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform, { kind: 'urine', urineColour: 2 });
  await renderApp(platform);

  for (const label of ['Start', 'Finish', /^Colour 3,/, SAVE]) {
    await press(label);
  }

  expect((await listAllVisits(platform))[1]).toMatchObject({
    kind: 'urine',
    urineColour: 3,
  });
});

test('no type is preselected, even after an earlier stool', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform);

  await finishTimedVisit(platform);

  expect(screen.getByLabelText(TYPE_4)).not.toBeChecked();
});

test('two taps on Save within 100 ms give one visit and 10 rolls', async () => {
  const platform = await finishTimedVisit();
  await press(TYPE_4);
  const saveButton = screen.getByLabelText(SAVE);

  fireEvent.press(saveButton);
  await advanceTime(50);
  fireEvent.press(saveButton);
  await waitUntilIdle();

  expect(await listAllVisits(platform)).toHaveLength(1);
  expect(screen.getByLabelText('10 rolls')).toBeOnTheScreen();
});

describe.each([
  'BEGIN',
  'INSERT INTO visits',
  'INSERT INTO roll_transactions',
  'DELETE FROM sessions',
  'COMMIT',
])('when Save fails at %s', statement => {
  silenceWarnings();

  test('the form stays filled and a retry gives one visit and one award', async () => {
    const platform = await finishTimedVisit();
    await press(TYPE_4);
    platform.database.failWhen(sql => sql.startsWith(statement));
    await press(SAVE);
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TYPE_4)).toBeChecked();

    platform.database.stopFailing();
    await press(SAVE);

    expect(await listAllVisits(platform)).toHaveLength(1);
    expect(screen.getByLabelText('10 rolls')).toBeOnTheScreen();
  });
});

describe('when the balance cannot be read after the commit', () => {
  silenceWarnings();

  test('the saved visit is not reported as failed', async () => {
    const platform = await finishTimedVisit();
    await press(TYPE_4);
    platform.database.failWhen(sql => sql.startsWith('SELECT balance'));
    await press(SAVE);

    expect(screen.queryByLabelText(SAVE)).toBeNull();
    expect(await listAllVisits(platform)).toHaveLength(1);
  });
});

test('the second tap of a double tap on Finish does not reach the form', async () => {
  await renderApp();
  await press('Start');
  fireEvent.press(screen.getByLabelText('Finish'));
  await advanceTime(100);

  await press('Blood seen');

  expect(screen.getByLabelText('Blood seen')).not.toBeChecked();
});

test('the second tap of a double tap on Save in Edit visit does not reach Delete', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform);
  await renderApp(platform);
  for (const label of ['History', /^Visit at/, 'Edit visit', 'Great']) {
    await press(label);
  }
  fireEvent.press(screen.getByLabelText('Save'));
  await advanceTime(100);
  await advanceTime(100);

  await press('Delete visit');

  expect(await listAllVisits(platform)).toMatchObject([{ feeling: 'great' }]);
});

test('a missing type gets a message', async () => {
  await finishTimedVisit();

  await press(SAVE);

  expect(screen.getByText(/Choose the type/)).toBeOnTheScreen();
});

test('Both needs a colour as well as a type', async () => {
  await finishTimedVisit();
  await press('Both');
  await press(TYPE_4);

  await press(SAVE);

  expect(screen.getByText(/Choose the colour/)).toBeOnTheScreen();
});

test.each([
  ['Minutes', '181', /from 0 to 3 hours/],
  ['Seconds', 'abc', /from 0 to 3 hours/],
  ['Time', '23:00', /in the future/],
  ['Date', '2026-06-18', /in the future/],
])('%s set to %s gets a message', async (label, text, expectedMessage) => {
  await finishTimedVisit();
  await press(TYPE_4);
  await press(/^Edit time and duration/);
  await enterText(label, text);

  await press(SAVE);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an edited start and duration are saved', async () => {
  const platform = await finishTimedVisit();
  await press(TYPE_4);
  await press(/^Edit time and duration/);
  await enterText('Time', '07:15');
  await enterText('Minutes', '4');

  await press(SAVE);

  expect(await listAllVisits(platform)).toMatchObject([
    { startedAt: Date.parse('2026-06-17T07:15:00Z'), durationSec: 240 },
  ]);
});

test('ticking Blood seen shows the doctor advisory', async () => {
  await finishTimedVisit();

  await press('Blood seen');

  expect(screen.getByText(/see a doctor about blood/)).toBeOnTheScreen();
});

test('the form keeps its values while the Bristol guide is open', async () => {
  await finishTimedVisit();
  await press(TYPE_4);

  await press('Bristol guide');
  await press('Close Bristol guide');

  expect(screen.getByLabelText(TYPE_4)).toBeChecked();
});

test('a typed scrolling app is offered as a chip next time', async () => {
  await finishTimedVisit();
  await press(TYPE_4);
  await press('Note and scrolling app');
  await enterText('Another app', ' Crossword ');
  await press(SAVE);

  await press('Log without timer');
  await press('Note and scrolling app');

  expect(screen.getByRole('radio', { name: 'Crossword' })).toBeOnTheScreen();
});

test('a dismissed sheet reopens with its note', async () => {
  await finishTimedVisit();
  await press('Note and scrolling app');
  await enterText('Note', 'After coffee');

  await press('Close Log visit');
  await press('1 visit to log');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After coffee');
});

test('an untouched untimed entry is dropped when dismissed', async () => {
  await renderApp();
  await press('Log without timer');

  await press('Close Log visit');

  expect(screen.queryByText('1 visit to log')).toBeNull();
});

test('several unsaved sessions can wait', async () => {
  await finishTimedVisit();
  await press('Close Log visit');

  await press('Start');
  await press('Finish');
  await press('Close Log visit');

  expect(screen.getByText('2 visits to log')).toBeOnTheScreen();
});

test('an unsaved session reopens the sheet after a kill', async () => {
  const platform = await finishTimedVisit();
  killApp();

  await renderApp(platform);

  expect(screen.getByLabelText(SAVE)).toBeOnTheScreen();
});

test('a discarded visit leaves no session', async () => {
  const platform = await finishTimedVisit();

  await press('Discard this visit');
  await press('Discard');

  expect(await loadSessions(platform)).toEqual([]);
});

test('Log without timer saves a visit of duration 0 that earns rolls', async () => {
  const platform = await renderApp();

  await press('Log without timer');
  await press(TYPE_4);
  await press('Save · +10 rolls');

  expect(await listAllVisits(platform)).toMatchObject([
    { durationSec: 0, isBackfilled: false },
  ]);
});
