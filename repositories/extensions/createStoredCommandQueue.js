import { createId } from '../../utils/ids';
import { defineRecord } from '../keyValueRecord';

const entriesRecord = defineRecord('commandQueue', []);

/** A command queue for producers that run in the app's JavaScript runtime. */
export const createStoredCommandQueue = (keyValueStore, locale) => {
  let consumer = null;
  const readEntries = () => entriesRecord.read(keyValueStore);

  const appendJson = json => {
    entriesRecord.write(keyValueStore, [
      ...readEntries(),
      { key: createId(), json },
    ]);
    consumer?.();
  };

  return {
    listEntries: async () => readEntries(),
    removeEntry: async key =>
      entriesRecord.write(
        keyValueStore,
        readEntries().filter(entry => entry.key !== key),
      ),
    // Replaces the previous listener, because a command has one consumer.
    subscribe: listener => {
      consumer = listener;
      return () => {
        consumer = consumer === listener ? null : consumer;
      };
    },
    appendJson,
    /** Appends a command that occurred now. `fields` include its `type`. */
    appendCommand: fields => {
      const occurredAt = Date.now();
      appendJson(
        JSON.stringify({
          commandId: createId(),
          occurredAt,
          utcOffsetMinutes: locale.getUtcOffsetMinutes(occurredAt),
          ...fields,
        }),
      );
    },
    clear: () => entriesRecord.remove(keyValueStore),
  };
};
