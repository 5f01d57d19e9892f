import { findLastingChange } from '../../../services/insights/lastingChange';
import { addLocalDays } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { seedVisits } from '../../helpers/visits';

const TODAY = '2026-06-17';

/** Each of `weeks`, oldest first, is a string of Bristol types, logged on its day `dayIndex`. */
const findChange = async (
  weeks,
  { dayIndex = 3, dismissedDate = null } = {},
) => {
  const platform = await createTestPlatform();
  await seedVisits(
    platform,
    weeks.flatMap((types, weekIndex) =>
      [...types].map(type => ({
        at: `${addLocalDays(TODAY, 7 * weekIndex + dayIndex - 20)}T07:00:00Z`,
        bristol: Number(type),
      })),
    ),
  );
  return findLastingChange(platform, { today: TODAY, dismissedDate });
};

test.each([
  [['12', '214', '22'], 'hard'],
  [['67', '665', '77'], 'loose'],
  [['12', '1', '22'], null],
  [['12', '', '22'], null],
  [['12', '1244', '22'], null],
  [['12', '67', '22'], null],
  [['55', '55', '55'], null],
])('weeks of types %j give %s', async (weeks, expectedGroup) => {
  expect(await findChange(weeks)).toBe(expectedGroup);
});

test.each([
  [-1, null],
  [0, 'hard'],
  [6, 'hard'],
  [7, null],
])('stools on day %i of each week give %s', async (dayIndex, expectedGroup) => {
  expect(await findChange(['11', '11', '11'], { dayIndex })).toBe(
    expectedGroup,
  );
});

test.each([
  [-20, null],
  [-21, 'hard'],
])(
  'a dismissal %i days from today gives %s',
  async (dayOffset, expectedGroup) => {
    const dismissedDate = addLocalDays(TODAY, dayOffset);
    expect(await findChange(['11', '11', '11'], { dismissedDate })).toBe(
      expectedGroup,
    );
  },
);
