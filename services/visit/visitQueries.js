import { INITIAL_FORM_DEFAULTS } from '../../constants/visit';
import {
  countCurrentStreak,
  listVisitDays,
} from '../../repositories/visit/visitDayRepository';
import {
  findLastCreatedVisit,
  findLatestVisit,
  findVisit,
  listRecentScrollingApps,
} from '../../repositories/visit/visitRepository';
import { MS_PER_SECOND } from '../../utils/dates';

const MAX_SCROLLING_APP_CHIPS = 10;

export const loadVisit = ({ database }, visitId) =>
  findVisit(database, visitId);

export const loadDaySummary = async ({ database }, today) => {
  const [day] = await listVisitDays(database, {
    fromDate: today,
    toDate: today,
  });
  const latestVisit = await findLatestVisit(database);
  return {
    visitCount: day?.visitCount ?? 0,
    streak: await countCurrentStreak(database, today),
    lastVisitEndedAt:
      latestVisit &&
      latestVisit.startedAt + latestVisit.durationSec * MS_PER_SECOND,
  };
};

const removeDuplicateNames = names =>
  names.filter(
    (name, index) =>
      names.findIndex(other => other.toLowerCase() === name.toLowerCase()) ===
      index,
  );

/** Returns the last used kind, and the user's own apps before the suggested ones. */
export const loadFormDefaults = async ({ database }) => {
  const lastVisit = await findLastCreatedVisit(database);
  const recentApps = await listRecentScrollingApps(database);
  return {
    kind: lastVisit?.kind ?? INITIAL_FORM_DEFAULTS.kind,
    scrollingApps: removeDuplicateNames([
      ...recentApps,
      ...INITIAL_FORM_DEFAULTS.scrollingApps,
    ]).slice(0, MAX_SCROLLING_APP_CHIPS),
  };
};
