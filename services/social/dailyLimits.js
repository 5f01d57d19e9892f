import {
  FREE_NOTES_PER_DAY,
  MAX_GIFT_ROLLS_PER_DAY,
  MEMBER_NOTES_PER_DAY,
} from '../../constants/social';

/** An item is pending until the server confirms or refuses it. */
export const isPending = item => !item.refusalMessage;

const getSentOn = (sent, localDate) =>
  sent.localDate === localDate
    ? sent
    : { localDate, noteCount: 0, rollCount: 0 };

/** Returns `sent` with `item` counted on `localDate`. */
export const addSentItem = (sent, item, localDate) => {
  const { noteCount, rollCount } = getSentOn(sent, localDate);
  return item.type === 'note'
    ? { localDate, noteCount: noteCount + 1, rollCount }
    : { localDate, noteCount, rollCount: rollCount + item.amount };
};

/** Returns what can still be sent on `today`. Pending items count as sent. */
export const getDailyAllowance = ({ items, sent }, today, isMember) => {
  const { noteCount, rollCount } = items
    .filter(isPending)
    .reduce(
      (total, item) => addSentItem(total, item, today),
      getSentOn(sent, today),
    );
  const noteLimit = isMember ? MEMBER_NOTES_PER_DAY : FREE_NOTES_PER_DAY;
  return {
    noteLimit,
    remainingNotes: Math.max(0, noteLimit - noteCount),
    remainingRolls: Math.max(0, MAX_GIFT_ROLLS_PER_DAY - rollCount),
  };
};
