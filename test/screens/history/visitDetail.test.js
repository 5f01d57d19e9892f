import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { VisitDetailScreen } from '../../../screens/VisitDetailScreen';
import { deleteVisit } from '../../../services/visit/visitService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import {
  enterText,
  press,
  renderComponent,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { listAllVisits, seedVisits } from '../../helpers/visits';
import { openHistory, queryMonthTitle, queryRows } from './helpers';

const openVisit = async visitOptions => {
  const platform = await openHistory([
    { at: '2026-06-10T07:00:00Z', ...visitOptions },
  ]);
  await press(/^Visit at /);
  return platform;
};

test('a visit is read while its row is pressed', async () => {
  const { database } = await openHistory([{}]);
  fireEvent(screen.getByLabelText(/^Visit at /), 'pressIn');
  await waitUntilIdle();
  const query = jest.spyOn(database, 'query');

  await press(/^Visit at /);

  expect(screen.getByLabelText('Edit visit')).toBeOnTheScreen();
  expect(query).not.toHaveBeenCalled();
});

test('shows everything that was recorded', async () => {
  await openVisit({
    kind: 'both',
    bristol: 2,
    urineColour: 5,
    feeling: 'strained',
    bloodSeen: true,
    note: 'After a long flight',
    scrollingApp: 'News',
    isBackfilled: true,
  });
  for (const text of [
    'Wednesday 10 June 2026',
    '3 min',
    'Strained',
    'News',
    'Added later',
    'Type 2 · Lumpy sausage',
    '5 · Dark yellow',
    'Please see a doctor about blood',
    'After a long flight',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the start in the time zone of the visit', async () => {
  await openVisit({ utcOffsetMinutes: 540 });
  expect(screen.getByText('16:00')).toBeOnTheScreen();
  expect(
    screen.getByText('Local time where you were (UTC+9)'),
  ).toBeOnTheScreen();
});

test('opens the Bristol guide', async () => {
  await openVisit();
  await press('Open the Bristol guide');
  expect(
    screen.getByText('Watery, with nothing solid in it.', { exact: false }),
  ).toBeOnTheScreen();
});

test('an edit shows in the detail, and History follows it to its month', async () => {
  await openVisit();
  await press('Edit visit');
  await enterText('Date', '2026-04-02');
  await press('Type 6, Mushy');
  await press('Save');
  expect(screen.getByText('Thursday 2 April 2026')).toBeOnTheScreen();
  await press('Back');
  expect(queryMonthTitle('April 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Visit at 07:00, Type 6/)).toBeOnTheScreen();
});

test('Delete returns to History, and Undo restores the visit', async () => {
  const platform = await openVisit({ note: 'Kept' });
  await press('Delete visit');
  expect(
    screen.getByText('No visits yet — tap Start next time.'),
  ).toBeOnTheScreen();
  expect(await listAllVisits(platform)).toEqual([]);
  await press('Undo');
  expect(queryRows()[0]).toHaveTextContent(/Kept/);
});

test('a deleted visit stays rendered until the screen has closed', async () => {
  const platform = await createTestPlatform();
  const [visit] = await seedVisits(platform, [{}]);
  const Stack = createNativeStackNavigator();
  const route = { name: 'VisitDetail', params: { visitId: visit.id } };
  // Preventing removal keeps the screen mounted, as the closing transition does.
  const listeners = { beforeRemove: event => event.preventDefault() };
  await renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, route] }}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        <Stack.Screen
          name="VisitDetail"
          component={VisitDetailScreen}
          listeners={listeners}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    platform,
  );
  await press('Delete visit');
  expect(await listAllVisits(platform)).toEqual([]);
  expect(screen.getByText('Wednesday 17 June 2026')).toBeOnTheScreen();
});

test('a visit that no longer exists shows the not-found state', async () => {
  const platform = await openHistory([{ id: 'deleted-visit' }]);
  await deleteVisit(platform, 'deleted-visit');
  await press(/^Visit at /);
  expect(screen.getByText('This visit isn’t here any more')).toBeOnTheScreen();
});

describe('when storage fails', () => {
  silenceWarnings();

  test('Delete shows a message and keeps the visit, and a retry deletes it', async () => {
    const platform = await openVisit();
    platform.database.failWhen(sql => sql.includes('INSERT'));
    await press('Delete visit');
    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
    expect(await listAllVisits(platform)).toHaveLength(1);
    platform.database.stopFailing();
    await press('Delete visit');
    expect(await listAllVisits(platform)).toEqual([]);
  });

  test('opening a visit shows an error, and a retry loads it', async () => {
    const { database } = await openHistory([{}]);
    database.failWhen(() => true);
    await press(/^Visit at /);
    expect(screen.getByText('This visit couldn’t be loaded')).toBeOnTheScreen();
    database.stopFailing();
    await press('Try again');
    expect(screen.getByText('Wednesday 17 June 2026')).toBeOnTheScreen();
  });
});
