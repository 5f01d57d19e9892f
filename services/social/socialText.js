import { formatCount } from '../../utils/format';
import { maskBlockedWords } from './wordFilter';

/** Returns "ABCD-2345". */
export const formatInviteCode = code => `${code.slice(0, 4)}-${code.slice(4)}`;

export const buildInviteMessage = code =>
  `Add me on Twoply. My invite code is ${formatInviteCode(code)}.`;

/** `name` is null when its owner is not the user's friend. */
export const formatAuthorName = name =>
  name ? maskBlockedWords(name) : 'Someone';

export const describeNewNotes = notes =>
  notes.length === 1
    ? 'New note on your wall'
    : `${notes.length} new notes on your wall`;

export const describeNewGifts = gifts => {
  const total = gifts.reduce((sum, { amount }) => sum + amount, 0);
  const [{ fromId, fromDisplayName }] = gifts;
  const sender = gifts.every(gift => gift.fromId === fromId)
    ? formatAuthorName(fromDisplayName)
    : 'Your friends';
  return `${sender} sent you ${formatCount(total, 'roll')}`;
};

/** Returns "Note to NAME" or "5 rolls to NAME". */
export const describeOutboxItem = ({ type, amount, toName }) =>
  `${type === 'note' ? 'Note' : formatCount(amount, 'roll')} to ${toName}`;

export const describeRemainingNotes = ({ remainingNotes }) =>
  remainingNotes === 0
    ? 'No notes left today'
    : `${formatCount(remainingNotes, 'note')} left today`;
