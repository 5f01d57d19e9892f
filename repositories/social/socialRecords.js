import { defineRecord } from '../keyValueRecord';

/**
 * The server's data as last seen. `readNoteIds` are notes that were read on
 * this phone and that the server may still list as unread.
 */
export const EMPTY_SOCIAL_CACHE = {
  profile: null,
  friends: [],
  notes: [],
  readNoteIds: [],
};

/**
 * `items` are the queued notes and gifts. `sent` is what the server confirmed
 * on one local date. They share a record so that one write moves an item from
 * the first to the second.
 */
export const EMPTY_OUTBOX = {
  items: [],
  sent: { localDate: null, noteCount: 0, rollCount: 0 },
};

export const socialCacheRecord = defineRecord(
  'socialCache',
  EMPTY_SOCIAL_CACHE,
);
export const outboxRecord = defineRecord('socialOutbox', EMPTY_OUTBOX);
