import {
  getLocalDate,
  resolveTimestamp,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '../../utils/dates';
import { createId } from '../../utils/ids';

// A draft is a visit that has not been saved yet. Its id becomes the visit's id,
// which makes saving idempotent. `source` is 'timer', 'untimed' or 'past'.

export const createSessionDraft = session => ({
  source: 'timer',
  id: session.id,
  startedAt: session.startedAt,
  utcOffsetMinutes: session.utcOffsetMinutes,
  durationSec: session.durationSec,
  needsReview: session.needsReview,
});

export const createUntimedDraft = (
  locale,
  { id = createId(), startedAt = Date.now() } = {},
) => ({
  source: 'untimed',
  id,
  startedAt,
  utcOffsetMinutes: locale.getUtcOffsetMinutes(startedAt),
  durationSec: 0,
  needsReview: false,
});

/** Starts at the current time of day on `localDate`, and never in the future. */
export const createPastDraft = (locale, localDate = getLocalDate(locale)) => {
  const now = Date.now();
  const localTime = toLocalTime(now, locale.getUtcOffsetMinutes(now));
  const startedAt = Math.min(
    resolveTimestamp(locale, localDate, localTime),
    now,
  );
  return { ...createUntimedDraft(locale, { startedAt }), source: 'past' };
};

/** Returns the form's initial fields for a draft. */
export const createDraftFields = (draft, kind) => ({
  startedAt: draft.startedAt,
  utcOffsetMinutes: draft.utcOffsetMinutes,
  durationSec: draft.durationSec,
  kind,
  bristol: null,
  urineColour: null,
  urineFlags: [],
  feeling: null,
  bloodSeen: false,
  note: '',
  scrollingApp: null,
});

const getStartDate = start =>
  toLocalDate(start.startedAt, start.utcOffsetMinutes);

/** `start` is the `{startedAt, utcOffsetMinutes}` that the draft is saved with. */
export const isBackfill = (draft, start) =>
  draft.source === 'past' ||
  (draft.source === 'untimed' && getStartDate(start) < getStartDate(draft));

/**
 * Returns `start` moved to a wall-clock date and time. A visit recorded in
 * another time zone keeps its offset, so that the entered time is the time there.
 */
export const moveStart = (locale, start, { localDate, localTime }) => {
  const { utcOffsetMinutes } = start;
  if (utcOffsetMinutes !== locale.getUtcOffsetMinutes(start.startedAt)) {
    const startedAt = toTimestamp(localDate, localTime, utcOffsetMinutes);
    return { startedAt, utcOffsetMinutes };
  }
  const startedAt = resolveTimestamp(locale, localDate, localTime);
  return { startedAt, utcOffsetMinutes: locale.getUtcOffsetMinutes(startedAt) };
};
