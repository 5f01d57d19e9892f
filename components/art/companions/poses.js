import {
  Book,
  Confetti,
  Hourglass,
  QuestionMark,
  SleepMarks,
} from './accessories';

export const HAPPY_EXPRESSION = { eyes: 'happy', mouth: 'laugh' };

/**
 * One pose per mood. `arms` is a path drawn behind the body, and `transform`
 * moves everything except the feet.
 */
export const POSES = {
  idle: {
    expression: { eyes: 'open', mouth: 'grin' },
    arms: 'M54 130Q36 126 31 108M146 128q13 5 16 18',
    transform: 'rotate(-2 100 170)',
  },
  sitting: {
    expression: { eyes: 'lowered', mouth: 'smile' },
    transform: 'translate(0 10)',
    isSeated: true,
    Accessory: Book,
  },
  longSit: {
    expression: { eyes: 'open', mouth: 'unsure', brows: 'worried' },
    arms: 'M54 138Q36 142 30 129M146 130q11 6 13 19',
    Accessory: Hourglass,
  },
  celebrating: {
    expression: HAPPY_EXPRESSION,
    arms: 'M54 122Q35 116 29 95M146 122q19-6 25-27',
    Accessory: Confetti,
  },
  sleeping: {
    expression: { eyes: 'closed', mouth: 'round' },
    arms: 'M54 134q-12 8-14 22M146 134q12 8 14 22',
    transform: 'translate(0 10) rotate(-4 100 170)',
    isSeated: true,
    Accessory: SleepMarks,
  },
  puzzled: {
    expression: { eyes: 'open', mouth: 'tilted', brows: 'raised' },
    arms: 'M54 124C28 120 26 98 41 88M146 130q11 6 13 19',
    transform: 'rotate(-5 100 170)',
    Accessory: QuestionMark,
  },
};
