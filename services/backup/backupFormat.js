import { z } from 'zod';
import {
  MAX_LONG_SIT_MINUTES,
  MIN_LONG_SIT_MINUTES,
} from '../../constants/settings';
import {
  idSchema,
  ownedItemSchema,
  rollTransactionSchema,
  tombstoneSchema,
  visitRecordSchema,
} from '../merge/recordSchemas';
import { timestampSchema } from '../visit/visitSchema';

export const FORMAT_NAME = 'twoply-backup';
export const FORMAT_VERSION = 1;
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** `type` tags a record's line, and `label` names the record in a message. */
export const COLLECTIONS = [
  { name: 'visits', type: 'visit', label: 'visit', schema: visitRecordSchema },
  {
    name: 'tombstones',
    type: 'tombstone',
    label: 'deleted visit',
    schema: tombstoneSchema,
  },
  {
    name: 'rollTransactions',
    type: 'rollTransaction',
    label: 'roll record',
    schema: rollTransactionSchema,
  },
  {
    name: 'ownedItems',
    type: 'ownedItem',
    label: 'owned item',
    schema: ownedItemSchema,
  },
];

/** An allowlist: parsing drops every other setting, on backup and on restore. */
export const portableSettingsSchema = z
  .object({
    hydrationTipsOn: z.boolean(),
    remindMissedDay: z.boolean(),
    remindTime: z.iso.time({ precision: -1 }),
    remindLongSit: z.boolean(),
    longSitMin: z.int().min(MIN_LONG_SIT_MINUTES).max(MAX_LONG_SIT_MINUTES),
    presenceOn: z.boolean(),
    healthPromptOn: z.boolean(),
    iconId: idSchema,
    islandSkin: idSchema,
  })
  .partial();

export const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  counts: z.object(
    Object.fromEntries(COLLECTIONS.map(({ name }) => [name, z.int().min(0)])),
  ),
  settings: portableSettingsSchema,
});

/** Escapes U+FFFD, so that an unescaped one always means invalid UTF-8. */
export const serializeLine = value =>
  `${JSON.stringify(value).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
