import {
  LONG_SIT_REMINDER,
  MISSED_DAY_HORIZON_DAYS,
  MISSED_DAY_REMINDER,
} from '../../constants/reminders';
import { listVisitDays } from '../../repositories/visit/visitDayRepository';
import {
  addLocalDays,
  getLocalDate,
  listLocalDates,
  MS_PER_MINUTE,
  resolveTimestamp,
} from '../../utils/dates';

const { idPrefix, ...missedDayText } = MISSED_DAY_REMINDER;

// A plan is `{notifications, obsoleteIds}`: what to schedule, and what to remove
// even if it was already delivered.

export const planLongSitReminder = (settings, session) => {
  if (!settings.remindLongSit || !session) {
    return { notifications: [], obsoleteIds: [LONG_SIT_REMINDER.id] };
  }
  const timestamp = session.startedAt + settings.longSitMin * MS_PER_MINUTE;
  return {
    notifications: [{ ...LONG_SIT_REMINDER, timestamp }],
    obsoleteIds: [],
  };
};

/** One notification a day, because a repeating one cannot skip a logged day. */
export const planMissedDayReminders = async (
  { database, locale },
  settings,
) => {
  if (!settings.remindMissedDay) {
    return { notifications: [], obsoleteIds: [] };
  }
  const fromDate = getLocalDate(locale);
  const range = {
    fromDate,
    toDate: addLocalDays(fromDate, MISSED_DAY_HORIZON_DAYS),
  };
  const visitDays = await listVisitDays(database, range);
  const loggedDates = visitDays.map(day => day.localDate);
  return {
    notifications: listLocalDates(range)
      .filter(localDate => !loggedDates.includes(localDate))
      .map(localDate => ({
        ...missedDayText,
        id: idPrefix + localDate,
        timestamp: resolveTimestamp(locale, localDate, settings.remindTime),
      })),
    obsoleteIds: loggedDates.map(localDate => idPrefix + localDate),
  };
};

export const isLongSitId = id => id === LONG_SIT_REMINDER.id;

export const isMissedDayId = id => id.startsWith(idPrefix);

/** Returns the route that a tapped reminder opens, or null for any other id. */
export const getReminderRoute = id => {
  if (isMissedDayId(id)) {
    const localDate = id.slice(idPrefix.length);
    return { name: 'AddPastVisit', params: { localDate } };
  }
  return isLongSitId(id)
    ? { name: 'Tabs', params: { screen: 'Bathroom' } }
    : null;
};
