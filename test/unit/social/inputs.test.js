import {
  displayNameSchema,
  inviteCodeSchema,
  noteTextSchema,
  parseInput,
} from '../../../services/social/inputSchemas';
import {
  hasBlockedWord,
  maskBlockedWords,
} from '../../../services/social/wordFilter';

test.each(['fuck', 'what the FUUUCK', 'sh1t'])('%p is blocked', text => {
  expect(() => parseInput(noteTextSchema, text)).toThrow('doesn’t allow');
  expect(() => parseInput(displayNameSchema, text)).toThrow('doesn’t allow');
});

test.each([
  'Classic analysis',
  'Time for a poo',
  'Pass the roll',
  'こんにちは',
])('%p is allowed', text => expect(hasBlockedWord(text)).toBe(false));

test('masking changes only the blocked word', () => {
  expect(maskBlockedWords('🧻 oh shit 🧻')).toBe('🧻 oh **** 🧻');
});

test('a note has up to 80 code points, on one line', () => {
  expect(parseInput(noteTextSchema, '🧻'.repeat(80))).toHaveLength(160);
  expect(parseInput(noteTextSchema, ' a\n\nb ')).toBe('a b');
  expect(() => parseInput(noteTextSchema, 'x'.repeat(81))).toThrow('80');
  expect(() => parseInput(noteTextSchema, ' \n')).toThrow('Write something');
});

test('an invite code ignores case, spaces and dashes', () => {
  expect(parseInput(inviteCodeSchema, ' abcd – 23-45 ')).toBe('ABCD2345');
  expect(() => parseInput(inviteCodeSchema, 'ABCD234')).toThrow('8 letters');
});
