// Native code schedules and cancels reminders by these ids, with these texts.
// The texts appear on the Lock Screen, so they never say what the app records.

export const LONG_SIT_REMINDER = {
  id: 'longSit',
  title: 'Still sitting?',
  body: 'Your timer is still running. It may be time to get up.',
};

/** Each day has its own notification, with the id `missedDay.YYYY-MM-DD`. */
export const MISSED_DAY_REMINDER = {
  idPrefix: 'missedDay.',
  title: 'Anything to log today?',
  body: 'Nothing is logged for today yet. It only takes a moment.',
};

/** Days scheduled ahead. iOS keeps at most 64 pending notifications. */
export const MISSED_DAY_HORIZON_DAYS = 28;

export const REMINDER_CHANNEL = { id: 'reminders', name: 'Reminders' };

export const LONG_SIT_STEP_MINUTES = 5;

export const REMINDER_SETTING_NAMES = ['remindMissedDay', 'remindLongSit'];
