import { MAX_URINE_COLOUR, MIN_URINE_COLOUR } from '../../constants/urineScale';
import { includesStool, includesUrine } from '../../constants/visit';

// A value's frequency in a list is its weight.
const BRISTOL_VALUES = [
  ...Array(14).fill(4),
  ...Array(8).fill(3),
  ...[1, 2, 2, 2, 5, 5, 5, 5, 6, 6, 7],
];
const SCROLLING_APPS = [
  'Instagram',
  'Instagram',
  'Instagram',
  'Reddit',
  'Reddit',
  'News',
  'YouTube',
  'TikTok',
];
const URINE_FLAG_VALUES = ['brightYellow', 'brightYellow', 'cloudy', 'foamy'];

const STOOL_DETAILS = {
  hard: {
    feelings: ['strained', 'strained', 'painful'],
    notes: ['Travelling all day yesterday.', 'Not much fibre this week.'],
    durationRangeSec: [420, 960],
  },
  usual: {
    feelings: ['great', 'great', 'ok', null],
    notes: ['After coffee.', 'Porridge for breakfast.', 'After a run.'],
    durationRangeSec: [110, 400],
  },
  loose: {
    feelings: ['urgent', 'urgent', 'ok'],
    notes: ['Spicy dinner last night.', 'Nervous before a meeting.'],
    durationRangeSec: [150, 480],
  },
};

const getStoolDetails = bristol => {
  if (bristol <= 2) {
    return STOOL_DETAILS.hard;
  }
  return bristol >= 6 ? STOOL_DETAILS.loose : STOOL_DETAILS.usual;
};

const generateStool = random => {
  const bristol = random.pickItem(BRISTOL_VALUES);
  const { feelings, notes, durationRangeSec } = getStoolDetails(bristol);
  const isScrolling = random.nextBoolean(0.55);
  return {
    bristol,
    feeling: random.pickItem(feelings),
    note: random.nextBoolean(0.2) ? random.pickItem(notes) : '',
    scrollingApp: isScrolling ? random.pickItem(SCROLLING_APPS) : null,
    durationSec:
      random.nextInteger(...durationRangeSec) + (isScrolling ? 90 : 0),
  };
};

const generateUrine = (random, typicalColour) => {
  if (typicalColour <= 2 && random.nextBoolean(0.06)) {
    return { urineColour: MIN_URINE_COLOUR, urineFlags: ['colourless'] };
  }
  const colour = typicalColour + random.pickItem([-1, 0, 0, 1]);
  return {
    urineColour: Math.min(Math.max(colour, MIN_URINE_COLOUR), MAX_URINE_COLOUR),
    urineFlags: random.nextBoolean(0.03)
      ? [random.pickItem(URINE_FLAG_VALUES)]
      : [],
  };
};

/** Returns the fields that the user enters for a visit, except its start. */
export const generateVisitDetails = (random, { kind, typicalColour }) => ({
  kind,
  durationSec: random.nextBoolean(0.25) ? 0 : random.nextInteger(35, 110),
  bristol: null,
  urineColour: null,
  urineFlags: [],
  feeling: null,
  bloodSeen: false,
  note: '',
  scrollingApp: null,
  ...(includesStool(kind) && generateStool(random)),
  ...(includesUrine(kind) && generateUrine(random, typicalColour)),
});
