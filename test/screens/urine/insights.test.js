import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DarkUrineAdvisory } from '../../../components/urine/DarkUrineAdvisory';
import { TodayDrops } from '../../../components/urine/TodayDrops';
import { UrineReadingCard } from '../../../components/urine/UrineReadingCard';
import { InsightsScreen } from '../../../screens/InsightsScreen';
import { refreshRecords } from '../../../store/refreshRecords';
import { updateSettings } from '../../../store/settingsSlice';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { grantMembership } from '../../helpers/membership';
import {
  killApp,
  press,
  renderComponent,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { buildVisit, seedVisits } from '../../helpers/visits';

const HIDDEN = { includeHiddenElements: true };

/** `buildVisit` options for one reading per colour, a minute apart on a day of June 2026. */
const createDay = (day, colours, urineFlags = []) =>
  colours.map((urineColour, index) => ({
    at: `2026-06-${day}T13:${10 + index}:00Z`,
    urineColour,
    urineFlags,
  }));

const renderWithVisits = async (element, visits) => {
  const platform = await createTestPlatform();
  grantMembership(platform);
  await seedVisits(platform, visits);
  return renderComponent(element, platform);
};

const setWidth = (element, width) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });

describe('Insights', () => {
  silenceWarnings();

  const navigation = { navigate: jest.fn() };
  const insightsScreen = (
    <NavigationContainer>
      <InsightsScreen navigation={navigation} />
    </NavigationContainer>
  );
  const visits = [
    ...createDay('05', [2, 5, 5, 5, 5]),
    ...createDay('15', [2, 2, 3]),
    ...createDay('16', [2, 7]),
    ...createDay('16', [6], ['brown']).map(visit => ({
      ...visit,
      at: '2026-06-16T20:00:00Z',
    })),
    { at: '2026-06-16T09:00:00Z', kind: 'stool' },
  ];

  test('leads with the share, its change and the most frequent shade', async () => {
    await renderWithVisits(insightsScreen, visits);
    expect(screen.getByText('80% in the hydrated range')).toBeOnTheScreen();
    expect(
      screen.getByText('Up 60 points on the previous 7 days'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Most often 2 · Straw')).toBeOnTheScreen();
    expect(screen.getByText(/^1 flagged reading left out/)).toBeOnTheScreen();
  });

  test('summarises each chart for screen readers', async () => {
    await renderWithVisits(insightsScreen, visits);
    expect(
      screen.getByLabelText(/Colour 2, Straw: 3 readings\./),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        /Morning: no readings\. Afternoon: colour 2, Straw, from 5 readings\./,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('6 readings on 2 of 7 days')).toBeOnTheScreen();
  });

  test('30 days includes older readings', async () => {
    await renderWithVisits(insightsScreen, visits);
    await press('30 days');
    expect(screen.getByText(/^50% in the hydrated range/)).toBeOnTheScreen();
  });

  test('a day column opens that day', async () => {
    await renderWithVisits(insightsScreen, visits);
    setWidth(screen.getByTestId('urine-day-columns'), 350);
    await press('Tuesday 16 June: colours 2, 7, 6 (brown)');
    expect(navigation.navigate).toHaveBeenCalledWith('History', {
      localDate: '2026-06-16',
    });
  });

  test('scrolling the columns updates their date range', async () => {
    await renderWithVisits(insightsScreen, visits);
    await press('30 days');
    setWidth(screen.getByTestId('urine-day-columns'), 350);
    expect(screen.getByText('11 Jun – 17 Jun')).toBeOnTheScreen();
    fireEvent.scroll(screen.getByLabelText(/^Tuesday 16 June/), {
      nativeEvent: { contentOffset: { x: 0 } },
    });
    expect(screen.getByText('19 May – 25 May')).toBeOnTheScreen();
  });

  test('is neutral with hydration tips off', async () => {
    const { store } = await renderWithVisits(insightsScreen, visits);
    act(() => store.dispatch(updateSettings({ hydrationTipsOn: false })));
    expect(screen.getByText('80% in the light range')).toBeOnTheScreen();
    expect(screen.queryAllByText(/hydrated|drink/i, HIDDEN)).toEqual([]);
  });

  test('shows no trend until a fifth reading is saved', async () => {
    const { platform, store } = await renderWithVisits(
      insightsScreen,
      createDay('16', [2, 2, 2, 2]),
    );
    expect(
      screen.getByText(/needs 5 usable readings, and the last 7 days have 4/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
    await seedVisits(platform, createDay('15', [2]));
    await act(() => store.dispatch(refreshRecords()));
    await waitUntilIdle();
    expect(screen.getByText(/^100% in the hydrated range/)).toBeOnTheScreen();
  });

  test('recovers from a failed read', async () => {
    const { platform } = await renderWithVisits(insightsScreen, visits);
    platform.database.failWhen(sql => sql.includes('urine_colour'));
    await press('30 days');
    platform.database.stopFailing();
    await press('Try again');
    expect(screen.getByText(/^50% in the hydrated range/)).toBeOnTheScreen();
  });
});

describe('the dark urine advisory', () => {
  silenceWarnings();

  const TITLE = 'Dark for three days';
  const darkVisits = ['14', '15', '16'].flatMap(day => createDay(day, [7, 8]));

  test('is absent after two dark days', async () => {
    await renderWithVisits(<DarkUrineAdvisory />, darkVisits.slice(2));
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('appears when a save completes the run', async () => {
    const { platform, store } = await renderWithVisits(
      <DarkUrineAdvisory />,
      darkVisits.slice(0, -1),
    );
    await seedVisits(platform, darkVisits.slice(-1));
    await act(() => store.dispatch(refreshRecords()));
    await waitUntilIdle();
    expect(screen.getByText(/see a doctor if it continues/)).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { platform } = await renderWithVisits(
      <DarkUrineAdvisory />,
      darkVisits,
    );
    await press(`Dismiss: ${TITLE}`);
    expect(screen.queryByText(TITLE)).toBeNull();
    killApp();
    await renderComponent(<DarkUrineAdvisory />, platform);
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('says when the dismissal cannot be saved', async () => {
    const { platform } = await renderWithVisits(
      <DarkUrineAdvisory />,
      darkVisits,
    );
    platform.keyValueStore.failWhen(methodName => methodName === 'setString');
    await press(`Dismiss: ${TITLE}`);
    expect(screen.getByText(/couldn’t be dismissed/)).toBeOnTheScreen();
  });
});

describe('today’s drops', () => {
  test('are absent with no reading today', async () => {
    await renderWithVisits(<TodayDrops />, createDay('16', [3]));
    expect(screen.toJSON()).toBeNull();
  });

  test('are read out in order, with flags', async () => {
    await renderWithVisits(<TodayDrops />, [
      ...createDay('17', [3], ['cloudy']),
      { at: '2026-06-17T06:00:00Z', urineColour: 6 },
    ]);
    expect(
      screen.getByLabelText('Today’s urine colours: 6, 3 (cloudy)'),
    ).toBeOnTheScreen();
  });

  test('count the readings that do not fit', async () => {
    await renderWithVisits(<TodayDrops />, createDay('17', Array(20).fill(4)));
    setWidth(screen.getByTestId('today-drops'), 260);
    expect(screen.getByText('+11')).toBeOnTheScreen();
    expect(screen.getAllByText('4', HIDDEN)).toHaveLength(9);
  });
});

describe('the reading card', () => {
  const renderCard = options =>
    renderComponent(
      <UrineReadingCard
        visit={buildVisit({ at: '2026-06-16T15:00:00Z', ...options })}
      />,
    );

  test('shows the number, name and band', async () => {
    await renderCard({ urineColour: 5 });
    expect(screen.getByText('5 · Dark yellow')).toBeOnTheScreen();
    expect(screen.getByText('In the “Drink soon” range.')).toBeOnTheScreen();
  });

  test('shows a tint’s advisory and no band', async () => {
    await renderCard({ urineColour: 5, urineFlags: ['brown'] });
    expect(screen.getByText('Brown: see a doctor urgently')).toBeOnTheScreen();
    expect(screen.queryAllByText(/drink/i, HIDDEN)).toEqual([]);
  });
});
