import { API_ERROR_CODES } from '../../repositories/api/apiErrors';
import { outboxRecord } from '../../repositories/social/socialRecords';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { getLocalDate } from '../../utils/dates';
import { UserError } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import { createId } from '../../utils/ids';
import { addSentItem, getDailyAllowance, isPending } from './dailyLimits';
import { debitGift, holdGiftRolls, releaseOrphanedHolds } from './giftLedger';
import { giftAmountSchema, noteTextSchema, parseInput } from './inputSchemas';

/** An item that may have reached the server cannot be taken back. */
export const canDiscard = item => !isPending(item) || !item.wasAttempted;

const createItem = (type, friend, content) => ({
  id: createId(),
  type,
  toId: friend.friendId,
  toName: friend.displayName,
  queuedAt: Date.now(),
  wasAttempted: false,
  refusalMessage: null,
  ...content,
});

const omitItem = (items, itemId) => items.filter(({ id }) => id !== itemId);

/**
 * The persistent queue of notes and gifts. A gift's hold is written before its
 * item, and its debit before the item is removed, so an interruption leaves
 * either a hold with no item, which `reconcileHolds` releases, or an item that
 * is safe to send again.
 *
 * Callbacks: `onChange(outbox)`, `onDelivered(item)` and `onRefused(item, message)`.
 */
export const createOutbox = (platform, api, callbacks) => {
  const { keyValueStore, locale, network } = platform;
  const enqueueTask = createTaskQueue();

  const readOutbox = () => outboxRecord.read(keyValueStore);
  const findItem = itemId => readOutbox().items.find(({ id }) => id === itemId);
  const listPendingIds = () =>
    readOutbox()
      .items.filter(isPending)
      .map(({ id }) => id);
  const getAllowance = isMember =>
    getDailyAllowance(readOutbox(), getLocalDate(locale), isMember);

  const updateOutbox = getChanges => {
    const previousOutbox = readOutbox();
    const outbox = { ...previousOutbox, ...getChanges(previousOutbox) };
    outboxRecord.write(keyValueStore, outbox);
    callbacks.onChange(outbox);
  };

  const updateItem = (itemId, changes) =>
    updateOutbox(({ items }) => ({
      items: items.map(item =>
        item.id === itemId ? { ...item, ...changes } : item,
      ),
    }));

  const reconcileHolds = () =>
    enqueueTask(() => releaseOrphanedHolds(platform, listPendingIds()));

  /** `replacedId` is a refused note that this one takes the place of. */
  const queueNote = ({ friend, text, isMember, replacedId }) => {
    const note = createItem('note', friend, {
      text: parseInput(noteTextSchema, text),
    });
    if (getAllowance(isMember).remainingNotes === 0) {
      throw new UserError('note_cap', 'You’ve sent all of today’s notes.');
    }
    updateOutbox(({ items }) => ({
      items: [...omitItem(items, replacedId), note],
    }));
  };

  const insertGift = async gift => {
    const { remainingRolls } = getAllowance();
    if (gift.amount > remainingRolls) {
      const rolls = formatCount(remainingRolls, 'more roll');
      throw new UserError('gift_cap', `You can give ${rolls} today.`);
    }
    await holdGiftRolls(platform, gift);
    try {
      updateOutbox(({ items }) => ({ items: [...items, gift] }));
    } catch (error) {
      await releaseOrphanedHolds(platform, listPendingIds());
      throw error;
    }
  };

  const queueGift = ({ friend, amount }) =>
    enqueueTask(() =>
      insertGift(
        createItem('gift', friend, {
          amount: parseInput(giftAmountSchema, amount),
        }),
      ),
    );

  const discardItem = async itemId => {
    const item = findItem(itemId);
    if (!item || !canDiscard(item)) {
      throw new UserError('already_sent', 'That is already on its way.');
    }
    updateOutbox(({ items }) => ({ items: omitItem(items, itemId) }));
    await reconcileHolds();
  };

  const deliverItem = async item => {
    // The date is that of this attempt: the server refuses one that has passed.
    const localDate = getLocalDate(locale);
    const sendItem = item.type === 'gift' ? api.sendGift : api.sendNote;
    updateItem(item.id, { wasAttempted: true });
    try {
      await sendItem({ ...item, localDate });
    } catch (error) {
      if (!error.isRefusal) {
        throw error;
      }
      updateItem(item.id, { refusalMessage: error.message });
      await reconcileHolds();
      callbacks.onRefused(item, error.message);
      return;
    }
    if (item.type === 'gift') {
      await debitGift(platform, item);
    }
    updateOutbox(({ items, sent }) => ({
      items: omitItem(items, item.id),
      sent: addSentItem(sent, item, localDate),
    }));
    await callbacks.onDelivered(item);
  };

  /** Sends pending items in order. Rejects when one needs another attempt. */
  const deliverPendingItems = async () => {
    await reconcileHolds();
    let serverError = null;
    for (const itemId of listPendingIds()) {
      const item = findItem(itemId);
      if (item && network.isOnline()) {
        try {
          await deliverItem(item);
        } catch (error) {
          // A server error can be particular to one item, so the rest are tried.
          if (error.code !== API_ERROR_CODES.serverError) {
            throw error;
          }
          serverError = error;
        }
      }
    }
    if (serverError) {
      throw serverError;
    }
  };

  return { queueNote, queueGift, discardItem, deliverPendingItems };
};
