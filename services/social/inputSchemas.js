import { z } from 'zod';
import {
  INVITE_CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_GIFT_ROLLS,
  MAX_WALL_NOTE_LENGTH,
} from '../../constants/social';
import { UserError } from '../../utils/errors';
import { countCharacters } from '../../utils/text';
import { hasBlockedWord } from './wordFilter';

/** Trims `text`, and turns each run of white space into one space. */
export const normalizeText = text => text.trim().replace(/\s+/g, ' ');

const defineSharedText = (maxLength, emptyMessage) =>
  z
    .string()
    .overwrite(normalizeText)
    .min(1, emptyMessage)
    .refine(
      text => countCharacters(text) <= maxLength,
      `Keep it to ${maxLength} characters.`,
    )
    .refine(
      text => !hasBlockedWord(text),
      'That has a word that Twoply doesn’t allow. Try other words.',
    );

export const displayNameSchema = defineSharedText(
  MAX_DISPLAY_NAME_LENGTH,
  'Enter a name.',
);

export const noteTextSchema = defineSharedText(
  MAX_WALL_NOTE_LENGTH,
  'Write something first.',
);

export const inviteCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `A code has ${INVITE_CODE_LENGTH} letters and numbers.`,
  );

const GIFT_AMOUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_GIFT_ROLLS}.`;

export const giftAmountSchema = z.coerce
  .number(GIFT_AMOUNT_MESSAGE)
  .int(GIFT_AMOUNT_MESSAGE)
  .min(1, GIFT_AMOUNT_MESSAGE)
  .max(MAX_GIFT_ROLLS, GIFT_AMOUNT_MESSAGE);

/** Returns the normalised `value`, or throws a UserError for its first issue. */
export const parseInput = (schema, value) => {
  const { success, data, error } = schema.safeParse(value);
  if (!success) {
    throw new UserError('invalid_input', error.issues[0].message);
  }
  return data;
};
