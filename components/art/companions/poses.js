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
    arms: 'M54 130Q36 126 31 108M146 122q10 3 14 13',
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
    arms: 'M54 138Q36 142 30 129M146 122q10 3 14 13',
    Accessory: Hourglass,
  },
  celebrating: {
    expression: HAPPY_EXPRESSION,
    arms: 'M54 122Q35 116 29 95M146 122q19-6 25-27',
    Accessory: Confetti,
  },
  sleeping: {
    expression: { eyes: 'closed', mouth: 'round' },
    arms: 'M54 128q-11 4-15 15M146 124q10 3 14 13',
    transform: 'translate(0 10) rotate(-4 100 170)',
    isSeated: true,
    Accessory: SleepMarks,
  },
  puzzled: {
    expression: { eyes: 'open', mouth: 'tilted', brows: 'raised' },
    arms: 'M54 134q-14 4-23-7M146 130q14 4 23-7',
    transform: 'rotate(-5 100 170)',
    Accessory: QuestionMark,
  },
};
