import { colors } from '../theme';
import { URINE_SHADES } from './urineScale';

// What a non-member sees in place of each chart. Every `sample` is invented.

export const LOCKED_MONTH_CHART = {
  title: 'Visits per day',
  finding: 'See a whole month at a glance',
  sample: {
    values: [4, 6, 5, 3, 6, 7, 5, 4, 6, 8, 5, 6, 4, 7, 6],
    barColors: [colors.accent],
  },
};

export const LOCKED_PATTERN_CHARTS = [
  {
    title: 'Time of day',
    finding: 'Find your busiest hour',
    sample: {
      values: [1, 0.5, 2, 10, 7, 3, 5, 4, 3, 6, 4, 2],
      barColors: [colors.accent, colors.accent, colors.accent, colors.link],
    },
  },
  {
    title: 'Stool shape',
    finding: 'See how often you are in the ideal range',
    sample: {
      values: [2, 4, 8, 11, 5, 3],
      barColors: [
        colors.warning,
        colors.warning,
        colors.link,
        colors.link,
        colors.accent,
        colors.warning,
      ],
      isHorizontal: true,
    },
  },
  {
    title: 'Urine colour',
    finding: 'Follow your shades day by day',
    sample: {
      values: [4, 10, 8, 6, 4, 3, 2, 1],
      barColors: URINE_SHADES.map(shade => shade.hex),
    },
  },
  {
    title: 'Time on the toilet',
    finding: 'Compare your average and longest visits',
    sample: {
      values: [4, 9],
      barColors: [colors.link, colors.accent],
      isHorizontal: true,
    },
  },
];
