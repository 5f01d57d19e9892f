import { z } from 'zod';
import { BRISTOL_TYPES } from '../../constants/bristol';
import { URINE_FLAGS } from '../../constants/urineFlags';
import { URINE_SHADES } from '../../constants/urineScale';
import {
  FEELINGS,
  includesStool,
  includesUrine,
  MAX_DURATION_SEC,
  MAX_NOTE_LENGTH,
  MAX_SCROLLING_APP_LENGTH,
  VISIT_KINDS,
} from '../../constants/visit';
import { countCharacters } from '../../utils/text';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const LATEST_TIMESTAMP = Date.UTC(9999, 0, 1);
const DURATION_MESSAGE =
  'Enter a duration from 0 to 3 hours, in whole numbers.';

const defineChoice = options => z.literal(options.map(({ value }) => value));

const defineLimitedText = maxLength =>
  z
    .string()
    .refine(
      text => countCharacters(text) <= maxLength,
      `Shorten this to ${maxLength} characters or fewer.`,
    );

export const timestampSchema = z
  .int()
  .min(0, 'Choose a date from 1970 onwards.')
  .max(LATEST_TIMESTAMP);

/** The fields that the user enters. The form and every write share these rules. */
export const visitFieldsSchema = z
  .object({
    startedAt: timestampSchema,
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES),
    durationSec: z
      .int(DURATION_MESSAGE)
      .min(0, DURATION_MESSAGE)
      .max(MAX_DURATION_SEC, DURATION_MESSAGE),
    kind: defineChoice(VISIT_KINDS),
    bristol: defineChoice(BRISTOL_TYPES).nullable(),
    urineColour: defineChoice(URINE_SHADES).nullable(),
    urineFlags: z.array(defineChoice(URINE_FLAGS)),
    feeling: defineChoice(FEELINGS).nullable(),
    bloodSeen: z.boolean(),
    note: defineLimitedText(MAX_NOTE_LENGTH),
    scrollingApp: defineLimitedText(MAX_SCROLLING_APP_LENGTH).nullable(),
  })
  .refine(({ kind, bristol }) => !includesStool(kind) || bristol !== null, {
    path: ['bristol'],
    error: 'Choose the type that looks closest.',
  })
  .refine(
    ({ kind, urineColour }) => !includesUrine(kind) || urineColour !== null,
    { path: ['urineColour'], error: 'Choose the colour that looks closest.' },
  );

/**
 * Adds the rule that a start cannot be moved into the future. An unchanged
 * `initialStartedAt` always passes: the clock may have been set back since.
 */
export const createVisitFormSchema = initialStartedAt =>
  visitFieldsSchema.refine(
    ({ startedAt }) =>
      startedAt === initialStartedAt || startedAt <= Date.now(),
    {
      path: ['startedAt'],
      error: 'That time is in the future. Choose an earlier one.',
    },
  );
