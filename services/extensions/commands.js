import { z } from 'zod';
import { BRISTOL_TYPES } from '../../constants/bristol';
import { COMMAND_TYPES } from '../../constants/extensions';
import {
  hasCommandReceipt,
  insertCommandReceipt,
} from '../../repositories/extensions/commandReceiptRepository';
import { logError } from '../../utils/errors';
import { createDraftFields, createUntimedDraft } from '../visit/visitDraft';
import { timestampSchema, visitFieldsSchema } from '../visit/visitSchema';

const defineCommand = (type, fields) =>
  z.object({
    type: z.literal(type),
    commandId: z.uuid(),
    occurredAt: timestampSchema,
    utcOffsetMinutes: visitFieldsSchema.shape.utcOffsetMinutes,
    ...fields,
  });

const commandSchema = z.discriminatedUnion('type', [
  defineCommand(COMMAND_TYPES.start),
  defineCommand(COMMAND_TYPES.finish, { sessionId: z.string().nullish() }),
  defineCommand(COMMAND_TYPES.log, {
    bristol: z.literal(BRISTOL_TYPES.map(({ value }) => value)),
  }),
]);

/** Returns the command in `json`, or null when it is malformed. */
export const parseCommand = json => {
  try {
    return commandSchema.parse(JSON.parse(json));
  } catch (error) {
    logError('Parsing a queued command', error);
    return null;
  }
};

export const isCommandApplied = ({ database }, { commandId }) =>
  hasCommandReceipt(database, commandId);

export const markCommandApplied = ({ database }, { commandId }) =>
  insertCommandReceipt(database, commandId);

/**
 * Returns the platform on which a service applies `command`. A transaction also
 * commits the command's receipt, so the effect and the receipt are atomic. The
 * UTC offset is the one at `occurredAt`, even if the phone has since travelled.
 */
export const createCommandPlatform = (platform, command) => ({
  ...platform,
  locale: {
    ...platform.locale,
    getUtcOffsetMinutes: () => command.utcOffsetMinutes,
  },
  database: {
    ...platform.database,
    runTransaction: callback =>
      platform.database.runTransaction(async transaction => {
        await insertCommandReceipt(transaction, command.commandId);
        return callback(transaction);
      }),
  },
});

/** A Finish never ends another session that started after it occurred. */
export const canFinishSession = (command, session) =>
  command.sessionId === session.id || session.startedAt <= command.occurredAt;

/** Returns the `saveVisit` request for a log command. */
export const createLogRequest = (locale, command) => {
  const draft = createUntimedDraft(locale, {
    id: command.commandId,
    startedAt: command.occurredAt,
  });
  return {
    draft,
    fields: { ...createDraftFields(draft, 'stool'), bristol: command.bristol },
    savedAt: command.occurredAt,
  };
};
