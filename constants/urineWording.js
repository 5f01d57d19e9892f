export const FLUID_LIMIT_NOTE =
  'Drinking tips don’t apply if a doctor limits your fluids.';

export const COMPARISON_TIPS = [
  {
    icon: 'lightbulb-on-outline',
    title: 'Use good light',
    text: 'In dim light, urine can look up to two shades darker.',
  },
  {
    icon: 'water-outline',
    title: 'Allow for bowl water',
    text: 'It makes urine look lighter. The stream is a truer guide.',
  },
  {
    icon: 'cellphone',
    title: 'Turn off night mode',
    text: 'Warm or dimmed screens shift these shades.',
  },
];

export const READING_TIPS = [
  ...COMPARISON_TIPS,
  {
    icon: 'weather-sunset-up',
    title: 'Expect darker mornings',
    text: 'The first of the day is normally darker. Afternoon and early evening say most about your whole day.',
  },
  {
    icon: 'eye-outline',
    title: 'Go by light and dark',
    text: 'Each shade is darker than the one before, so you don’t need to tell colours apart to use the scale.',
  },
];

export const URGENT_SIGNS = [
  'Pink, red or brown urine, or any blood, even once. With brown urine and muscle pain, get help immediately.',
  'Cloudy urine with a fever, back pain or confusion.',
  'Orange urine with yellow skin or eyes.',
];

export const ROUTINE_SIGNS = [
  'Shades 7 or 8 that carry on for days.',
  'Orange urine that you can’t explain.',
  'Colourless, blue, green or foamy urine that doesn’t go away.',
];

export const CHART_LIMITS = [
  'This chart is a rough guide. It isn’t medical advice and can’t diagnose anything.',
  'The shades are Twoply’s own and haven’t been clinically tested. Every screen shows them a little differently.',
  'Studies of eight-shade charts support the line between 3 and 4. The line at 7 is a convention.',
  'From age 65, colour is a poor guide to hydration.',
  FLUID_LIMIT_NOTE,
];
