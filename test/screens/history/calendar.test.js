import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createFakeLocale } from '../../fakes/createFakeLocale';
import { advanceTime, press, waitUntilIdle } from '../../helpers/renderApp';
import { setTime } from '../../helpers/time';
import { openHistory, queryMonthTitle, queryRows } from './helpers';

const TWO_DAYS = [
  { at: '2026-06-15T07:00:00Z' },
  { at: '2026-06-16T09:00:00Z' },
];

const swipe = async (month, translationX, finalState = State.END) => {
  act(() =>
    fireGestureHandler(getByGestureTestId(`month-swipe-${month}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX, velocityX: 0 },
    ]),
  );
  await waitUntilIdle();
};

test('swiping changes the month in both directions', async () => {
  await openHistory(TWO_DAYS);
  await swipe('2026-06', 120);
  expect(screen.getByText('No visits in May 2026')).toBeOnTheScreen();
  await swipe('2026-05', -120);
  expect(queryMonthTitle('June 2026')).toBeOnTheScreen();
});

test.each([
  ['short', 20, State.END],
  ['cancelled', 120, State.CANCELLED],
  ['forward', -120, State.END],
])(
  'a %s swipe stays on the current month',
  async (_, translationX, finalState) => {
    await openHistory(TWO_DAYS);
    await swipe('2026-06', translationX, finalState);
    expect(queryMonthTitle('June 2026')).toBeOnTheScreen();
  },
);

test('future months and days are disabled', async () => {
  await openHistory(TWO_DAYS);
  expect(screen.getByLabelText('Next month')).toBeDisabled();
  expect(screen.getByLabelText(/^Thursday 18 June/)).toBeDisabled();
});

test.each([
  [0, 'Sun'],
  [1, 'Mon'],
])('first weekday %i starts the week on %s', async (firstWeekday, expected) => {
  await openHistory(TWO_DAYS, { locale: createFakeLocale({ firstWeekday }) });
  const headings = screen.getAllByText(/^(Mon|Sun)$/, {
    includeHiddenElements: true,
  });
  expect(headings[0].props.children).toBe(expected);
});

test('the label of a day states its visits, shade, flags and blood', async () => {
  await openHistory([
    { bloodSeen: true },
    { urineColour: 5, urineFlags: ['cloudy'] },
  ]);
  expect(
    screen.getByLabelText(
      'Today, Wednesday 17 June, 2 visits, 1 with stool, Typical urine colour 5, Cloudy, Blood seen',
    ),
  ).toBeOnTheScreen();
});

test.each([/^Monday 15 June/, 'Show the whole month'])(
  'a day filters the list until %s is pressed',
  async label => {
    await openHistory(TWO_DAYS);
    await press(/^Monday 15 June/);
    expect(queryRows()).toEqual([screen.getByLabelText(/^Visit at 07:00/)]);
    await press(label);
    expect(queryRows()).toHaveLength(2);
  },
);

test('the picker opens a month ten years ago, and one press returns to today', async () => {
  await openHistory([{ at: '2016-09-03T06:30:00Z' }]);
  await press('June 2026, choose a month');
  await press('2026, choose a year');
  await press('2016');
  await press('September 2016, 1 visit');
  expect(screen.getByText('Sat 3 Sep 2016')).toBeOnTheScreen();
  await press('Back to today');
  expect(queryMonthTitle('June 2026')).toBeOnTheScreen();
});

test('the calendar moves to the new month at midnight', async () => {
  setTime('2026-06-30T23:59:00Z');
  await openHistory(TWO_DAYS);
  await advanceTime(61000);
  await waitUntilIdle();
  expect(
    screen.getByLabelText('Today, Wednesday 1 July, No visits'),
  ).toBeOnTheScreen();
});
