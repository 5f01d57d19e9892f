import { z } from 'zod';
import { toLocalDate } from '../../utils/dates';
import { countCharacters } from '../../utils/text';
import { refuseUnless } from './refusals';

export const getIsoTime = () => new Date().toISOString();

export const defineText = maxLength =>
  z.string().refine(text => countCharacters(text) <= maxLength);

export const normalizeText = text => {
  const line = text.replace(/[\t\n\r]+/g, ' ').trim();
  refuseUnless(line !== '' && !/\p{Cc}/u.test(line), 'invalid_text');
  return line;
};

/** Returns the id and name of an author as `caller` may see them. */
export const describeAuthor = (tables, caller, authorId) =>
  authorId === caller.anonymousId || caller.friends.has(authorId)
    ? {
        fromId: authorId,
        fromDisplayName: tables.profiles.get(authorId).displayName,
      }
    : { fromId: null, fromDisplayName: null };

export const defineDelivery = contentShape =>
  z.strictObject({
    id: z.guid(),
    toId: z.guid(),
    localDate: z.iso.date(),
    ...contentShape,
  });

const isCurrentDate = localDate =>
  localDate >= toLocalDate(Date.now(), -12 * 60) &&
  localDate <= toLocalDate(Date.now(), 14 * 60);

/** Applies the rules that gifts and notes share. Calls `store` unless it is a repeat. */
export const acceptDelivery = ({ tables, caller, body }, cap, store) => {
  const { localDate, ...content } = body;
  const receipt = JSON.stringify([caller.anonymousId, content]);
  if (tables.receipts.has(body.id)) {
    refuseUnless(tables.receipts.get(body.id) === receipt, 'id_conflict');
    return { id: body.id };
  }
  refuseUnless(isCurrentDate(localDate), 'invalid_local_date');
  refuseUnless(caller.friends.has(body.toId), 'not_friends');
  const usageKey = `${cap.code} ${localDate}`;
  const usage = (caller.usage.get(usageKey) ?? 0) + cap.quantity;
  refuseUnless(usage <= cap.limit, cap.code);

  const { id, toId } = body;
  store({ id, toId, fromId: caller.anonymousId, sentAt: getIsoTime() });
  caller.usage.set(usageKey, usage);
  tables.receipts.set(id, receipt);
  return { id };
};
