import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { InsightsScreen } from '../../../screens/InsightsScreen';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { grantMembership } from '../../helpers/membership';
import {
  killApp,
  press,
  renderApp,
  renderComponent,
} from '../../helpers/renderApp';
import { listAllVisits, seedVisits } from '../../helpers/visits';

const HIDDEN = { includeHiddenElements: true };

const VISITS = [
  { at: '2026-06-01T21:00:00Z', bristol: 6, durationSec: 900 },
  { at: '2026-06-15T07:10:00Z', bristol: 4, durationSec: 60 },
  { at: '2026-06-16T07:20:00Z', bristol: 4, durationSec: 300 },
  { at: '2026-06-16T13:00:00Z', urineColour: 2, durationSec: 0 },
  { at: '2026-06-17T06:00:00Z', bristol: 1, durationSec: 0 },
];

const navigation = { navigate: jest.fn() };

const renderInsights = async (visits, { isMember = true } = {}) => {
  const platform = await createTestPlatform();
  if (isMember) {
    grantMembership(platform);
  }
  await seedVisits(platform, visits);
  await renderComponent(
    <NavigationContainer>
      <InsightsScreen navigation={navigation} />
    </NavigationContainer>,
    platform,
  );
  return platform;
};

const expectTexts = texts =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

test('Acceptance check 9: offline, a visit is logged and Insights shows it', async () => {
  const platform = await createTestPlatform();
  platform.network.setOnline(false);
  await renderApp(platform);
  await press('Start');
  await press('Finish');
  await press(/^Type 4,/);
  await press(/^Save/);
  await press('Insights');

  expect(await listAllVisits(platform)).toHaveLength(1);
  expectTexts(['1 visit in your first day', '1 day so far']);
});

describe('a member', () => {
  silenceWarnings();

  test('sees each finding for many visits', async () => {
    await renderInsights(VISITS);
    expectTexts([
      '0.6 visits a day',
      '3 days in a row',
      '07:00 is your busiest hour',
      '67% in the ideal range',
      '3 min on average',
    ]);
  });

  test('sees each finding for one visit', async () => {
    await renderInsights(VISITS.slice(2, 3));
    expectTexts([
      '07:00 is the hour of your one visit',
      'Type 4 smooth and soft',
      '5 min for your one timed visit',
    ]);
  });

  test('sees each finding for no visits', async () => {
    await renderInsights([]);
    expectTexts([
      'No visits in the last 7 days',
      'No streak yet',
      'No visits in this period',
      'No stools in this period',
      'No timed visits in this period',
    ]);
  });

  test('has a summary of each chart for screen readers', async () => {
    await renderInsights(VISITS);
    [
      /Tuesday 16 June: 2 visits\./,
      'Current streak 3 days. Best streak 3 days.',
      /From 07:00: 2 visits\./,
      /Type 4, Smooth and soft: 2 stools\./,
      'Average 3 min. Longest 5 min.',
    ].forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  test('gets a bar for each of 30 days and 24 hours', async () => {
    await renderInsights(VISITS);
    await press('30 days');
    screen.getAllByTestId('count-chart', HIDDEN).forEach(chart =>
      fireEvent(chart.parent, 'layout', {
        nativeEvent: { layout: { width: 340 } },
      }),
    );
    expect(
      screen.root.findAll(node => node.type.name === 'CountBar'),
    ).toHaveLength(54);
  });

  test('recovers from a failed read', async () => {
    const { database } = await renderInsights(VISITS);
    database.failWhen(sql => sql.includes('duration_sec'));
    await press('30 days');
    database.stopFailing();
    await press('Try again');
    expectTexts(['7 min on average']);
  });
});

describe('a non-member', () => {
  test('sees the 7-day chart and the streaks, and no other figure', async () => {
    await renderInsights(VISITS, { isMember: false });
    expectTexts(['0.6 visits a day', '3 days in a row']);
    expect(
      screen.queryAllByLabelText(/07:00|Type 4|Average|Colour 2/, HIDDEN),
    ).toEqual([]);
    expect(
      screen.getAllByLabelText(/^Unlock .* with Membership$/),
    ).toHaveLength(4);
  });

  test('causes no query by choosing 30 days', async () => {
    const { database } = await renderInsights(VISITS, { isMember: false });
    const querySpy = jest.spyOn(database, 'query');
    await press('30 days');
    expect(
      screen.getByLabelText('Unlock Visits per day with Membership'),
    ).toBeOnTheScreen();
    expect(querySpy).not.toHaveBeenCalled();
  });

  test('opens Membership from a locked chart', async () => {
    await renderInsights(VISITS, { isMember: false });
    await press('Unlock Urine colour with Membership');
    expect(navigation.navigate).toHaveBeenLastCalledWith('Membership');
  });
});

describe('the lasting-change advisory', () => {
  const TITLE = 'Mostly loose for three weeks';
  const looseVisits = ['01', '02', '08', '09', '15', '16'].map(day => ({
    at: `2026-06-${day}T07:00:00Z`,
    bristol: 6,
  }));

  test('is free, suggests a doctor and names no condition', async () => {
    await renderInsights(looseVisits, { isMember: false });
    expectTexts([TITLE, /worth taking to a doctor/]);
    expect(screen.queryByText(/diarrh|constipat/i)).toBeNull();
  });

  test('stays dismissed on Bathroom after a restart', async () => {
    const platform = await renderInsights(looseVisits, { isMember: false });
    await press(`Dismiss: ${TITLE}`);
    killApp();
    await renderApp(platform);
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe('when storage is unreadable', () => {
  silenceWarnings();

  const openFailedInsights = async () => {
    const platform = await createTestPlatform();
    await seedVisits(platform, VISITS);
    await renderApp(platform);
    platform.database.failWhen(() => true);
    await press('Insights');
    return platform;
  };

  test('one error replaces the cards', async () => {
    await openFailedInsights();

    expect(screen.getAllByText(/couldn’t be loaded/)).toHaveLength(1);
  });

  test('a retry loads every card', async () => {
    const { database } = await openFailedInsights();
    database.stopFailing();

    await press('Try again');

    expectTexts(['Visits per day', 'Streak']);
  });
});
