import {
  addLocalDays,
  getLocalDate,
  MS_PER_HOUR,
  MS_PER_SECOND,
  resolveTimestamp,
} from '../../utils/dates';
import { createRandom } from './createRandom';
import { generateVisitDetails } from './generateVisitDetails';

const SEED = 20260329;
const FIRST_HOUR = 6.5;
const LAST_HOUR = 22;
const MIN_VISITS_TODAY = 2;

/** Days ago with no visit. The current streak is therefore 12 days. */
const DEFAULT_MISSED_DAYS = [12, 37, 38, 71];

const pickKind = (random, index, hour) => {
  if (index === 0 && random.nextBoolean(0.85)) {
    return random.pickItem(['both', 'both', 'stool']);
  }
  return random.nextBoolean(hour < 11 ? 0.2 : 0.07) ? 'stool' : 'urine';
};

const getTypicalColour = hour => {
  if (hour < 9) {
    return 5;
  }
  return hour < 12 || hour > 20 ? 3 : 2;
};

const generateDay = (random, dayStart, visitCount) => {
  const intervalHours = (LAST_HOUR - FIRST_HOUR) / (visitCount - 1);
  const colourOffset = random.pickItem([-1, 0, 0, 0, 1, 1, 2]);
  return Array.from({ length: visitCount }, (_, index) => {
    const hour =
      FIRST_HOUR + index * intervalHours + random.nextFraction() * 1.4;
    return {
      id: random.nextUuid(),
      startedAt: dayStart + Math.round(hour * MS_PER_HOUR),
      ...generateVisitDetails(random, {
        kind: pickKind(random, index, hour),
        typicalColour: getTypicalColour(hour) + colourOffset,
      }),
    };
  });
};

const getEndedAt = visit => visit.startedAt + visit.durationSec * MS_PER_SECOND;

/** Keeps today's finished visits. Early in the day, moves the first ones earlier. */
const limitToElapsedTime = (visits, dayStart, now) => {
  const finishedVisits = visits.filter(visit => getEndedAt(visit) <= now);
  if (finishedVisits.length >= MIN_VISITS_TODAY) {
    return finishedVisits;
  }
  const intervalMs = Math.floor((now - dayStart) / (MIN_VISITS_TODAY + 1));
  return visits.slice(0, MIN_VISITS_TODAY).map((visit, index) => ({
    ...visit,
    startedAt: dayStart + (index + 1) * intervalMs,
    durationSec: Math.min(
      visit.durationSec,
      Math.floor(intervalMs / MS_PER_SECOND),
    ),
  }));
};

/**
 * Returns exactly `visitCount` visits that end today, oldest first. Days are
 * generated backwards, so histories that differ only in `visitCount` share
 * their recent visits. `visitsPerDay` is an inclusive `[min, max]`, from 2 up.
 */
export const generateVisits = (
  locale,
  { visitCount, visitsPerDay, missedDays = DEFAULT_MISSED_DAYS },
) => {
  const random = createRandom(SEED);
  const now = Date.now();
  const today = getLocalDate(locale, now);
  const visits = [];

  for (let daysAgo = 0; visits.length < visitCount; daysAgo++) {
    if (missedDays.includes(daysAgo)) {
      continue;
    }
    const localDate = addLocalDays(today, -daysAgo);
    const dayStart = resolveTimestamp(locale, localDate, '00:00');
    const dayVisits = generateDay(
      random,
      dayStart,
      random.nextInteger(...visitsPerDay),
    );
    const pastVisits =
      daysAgo === 0 ? limitToElapsedTime(dayVisits, dayStart, now) : dayVisits;
    visits.push(...pastVisits.reverse());
  }

  return visits
    .slice(0, visitCount)
    .reverse()
    .map(visit => ({
      ...visit,
      utcOffsetMinutes: locale.getUtcOffsetMinutes(visit.startedAt),
      localDate: getLocalDate(locale, visit.startedAt),
      isBackfilled: false,
      healthWritten: 'none',
      createdAt: getEndedAt(visit),
      updatedAt: getEndedAt(visit),
    }));
};
