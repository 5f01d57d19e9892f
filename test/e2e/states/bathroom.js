import { pressButton } from '../helpers/app';

export const states = [
  { name: 'empty' },
  { name: 'idle', scenario: 'demo' },
  {
    name: 'sitting',
    scenario: 'demo',
    steps: page => pressButton(page, 'Start'),
  },
];
