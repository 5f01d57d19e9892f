import { countStoolsByType } from '../../repositories/insights/statisticsRepository';
import { addLocalDays, getTrailingRange } from '../../utils/dates';
import { countStoolsInGroup, sumCounts } from './counts';

const WEEK_END_OFFSETS = [-14, -7, 0];
const WEEK_DAY_COUNT = 7;
const MIN_WEEKLY_STOOL_COUNT = 2;

const isMostlyInGroup = (bristolCounts, group) => {
  const stoolCount = sumCounts(bristolCounts);
  return (
    stoolCount >= MIN_WEEKLY_STOOL_COUNT &&
    countStoolsInGroup(bristolCounts, group) > stoolCount / 2
  );
};

/**
 * Returns 'hard' or 'loose' when most stools were in that Bristol group in each
 * of the three weeks that end `today`, or else null. Days up to and including
 * `dismissedDate` (null if never dismissed) do not count.
 */
export const findLastingChange = async (
  { database },
  { today, dismissedDate },
) => {
  const weeks = WEEK_END_OFFSETS.map(offset =>
    getTrailingRange(addLocalDays(today, offset), WEEK_DAY_COUNT),
  );
  if (dismissedDate !== null && weeks[0].fromDate <= dismissedDate) {
    return null;
  }
  const weeklyCounts = await Promise.all(
    weeks.map(week => countStoolsByType(database, week)),
  );
  return (
    ['hard', 'loose'].find(group =>
      weeklyCounts.every(bristolCounts =>
        isMostlyInGroup(bristolCounts, group),
      ),
    ) ?? null
  );
};
