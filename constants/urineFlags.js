/**
 * Appearances outside the scale. `hidesShade` excludes a reading from hydration
 * figures. `urgency` is 'none', 'routine' or 'urgent'. `hex` is illustrative.
 */
export const URINE_FLAGS = [
  {
    value: 'colourless',
    name: 'Colourless',
    hex: '#F2F8FB',
    hidesShade: false,
    urgency: 'routine',
    causes: 'Usually from drinking a lot.',
    advice: 'If it stays like this, mention it to a doctor.',
  },
  {
    value: 'brightYellow',
    name: 'Bright yellow',
    hex: '#EEF51C',
    hidesShade: true,
    urgency: 'none',
    causes: 'Usually from B vitamins.',
    advice: 'It fades in a few hours, and there is nothing to do.',
  },
  {
    value: 'orange',
    name: 'Orange',
    hex: '#F58A24',
    hidesShade: true,
    urgency: 'routine',
    causes: 'Can come from carotene, as in carrots, or some medicines.',
    advice:
      'Contact a doctor if you can’t explain it, and promptly if your skin or eyes look yellow.',
  },
  {
    value: 'pinkRed',
    name: 'Pink or red',
    hex: '#E2606F',
    hidesShade: true,
    urgency: 'urgent',
    causes: 'Can come from beetroot, some medicines or a period.',
    advice:
      'It may be blood. Ask a doctor for an urgent appointment, even if it only happened once.',
  },
  {
    value: 'brown',
    name: 'Brown',
    hex: '#5A3320',
    hidesShade: true,
    urgency: 'urgent',
    causes: 'Can come from some medicines.',
    advice:
      'It may be blood, or a liver or muscle problem. Ask a doctor for an urgent appointment, and get help immediately if your muscles hurt.',
  },
  {
    value: 'blueGreen',
    name: 'Blue or green',
    hex: '#4DB6A5',
    hidesShade: true,
    urgency: 'routine',
    causes: 'Can come from food dyes or some medicines.',
    advice: 'See a doctor if it doesn’t go away.',
  },
  {
    value: 'cloudy',
    name: 'Cloudy',
    hex: '#E4DDB5',
    hidesShade: false,
    urgency: 'routine',
    causes: 'Can come from harmless crystals or mucus.',
    advice:
      'It may be an infection. Get urgent help if you also have a fever, back pain or confusion.',
  },
  {
    value: 'foamy',
    name: 'Foamy',
    hex: '#F4DD6E',
    hidesShade: false,
    urgency: 'routine',
    causes: 'Usually from a fast stream.',
    advice: 'See a doctor if it is foamy every time.',
  },
];

/** Returns undefined when `value` is not a known flag. */
export const getUrineFlag = value =>
  URINE_FLAGS.find(flag => flag.value === value);

/** Whether any of `flagValues` masks the shade, so that it says nothing of hydration. */
export const hasHiddenShade = flagValues =>
  flagValues.some(value => getUrineFlag(value)?.hidesShade);
