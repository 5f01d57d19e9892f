import { z } from 'zod';
import { includesStool, includesUrine } from '../../constants/visit';
import { toLocalDate } from '../../utils/dates';
import { timestampSchema, visitFieldsSchema } from '../visit/visitSchema';

const MAX_ID_LENGTH = 200;
const MAX_ROLL_AMOUNT = 1e9;
const AMOUNT_SIGNS = {
  visit: 1,
  gift_in: 1,
  gift_out: -1,
  purchase: -1,
  adjustment: 1,
};

export const idSchema = z
  .string()
  .regex(/^[!-~]+$/)
  .max(MAX_ID_LENGTH);

/** Options for a cross-field rule, which runs only when every field is valid. */
const reportAt = fieldName => ({
  path: [fieldName],
  when: ({ issues }) => issues.length === 0,
});

export const visitRecordSchema = visitFieldsSchema
  .safeExtend({
    id: idSchema,
    localDate: z.string(),
    isBackfilled: z.boolean(),
    healthWritten: z.enum(['none', 'constipation', 'diarrhea']),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    ({ localDate, startedAt, utcOffsetMinutes }) =>
      localDate === toLocalDate(startedAt, utcOffsetMinutes),
    reportAt('localDate'),
  )
  .refine(
    ({ kind, bristol, urineColour, urineFlags }) =>
      (includesStool(kind) || bristol === null) &&
      (includesUrine(kind) ||
        (urineColour === null && urineFlags.length === 0)),
    reportAt('kind'),
  );

export const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
});

export const rollTransactionSchema = z
  .object({
    id: idSchema,
    amount: z.int().min(-MAX_ROLL_AMOUNT).max(MAX_ROLL_AMOUNT),
    reason: z.enum(Object.keys(AMOUNT_SIGNS)),
    refId: idSchema,
    at: timestampSchema,
    localDate: z.iso.date(),
  })
  .refine(
    ({ id, reason, refId }) => id === `${reason}:${refId}`,
    reportAt('id'),
  )
  .refine(
    ({ amount, reason }) => amount * AMOUNT_SIGNS[reason] >= 0,
    reportAt('amount'),
  );

export const ownedItemSchema = z.object({
  itemId: idSchema,
  acquiredAt: timestampSchema,
  equipped: z.boolean(),
  updatedAt: timestampSchema,
});
