import { MS_PER_MINUTE, MS_PER_SECOND } from '../utils/dates';

export const INVITE_CODE_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_WALL_NOTE_LENGTH = 80;

export const FREE_NOTES_PER_DAY = 3;
export const MEMBER_NOTES_PER_DAY = 6;
export const MAX_GIFT_ROLLS = 50;
export const MAX_GIFT_ROLLS_PER_DAY = 100;

/** The interval at which new notes, gifts and friends are looked for. */
export const SOCIAL_POLL_INTERVAL_MS = 20 * MS_PER_SECOND;

export const PRESENCE_POLL_INTERVAL_MS = 30 * MS_PER_SECOND;
export const PRESENCE_COUNT_TIMEOUT_MS = 3 * MS_PER_SECOND;
export const PRESENCE_LIFETIME_MS = 30 * MS_PER_MINUTE;

/** A session that started longer ago than this is not announced as sitting. */
export const MAX_PRESENCE_DELAY_MS = 2 * MS_PER_MINUTE;
