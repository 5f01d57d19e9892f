import { openTab, pressButton, selectOption } from '../helpers/app';

const createReportState = (name, steps) => ({
  name,
  scenario: 'member',
  steps: async page => {
    await openTab(page, 'Insights');
    await pressButton(page, 'Reports');
    await steps?.(page);
  },
});

export const states = [
  createReportState('month'),
  createReportState('year', page => selectOption(page, 'Year')),
  createReportState('year-picker', async page => {
    await selectOption(page, 'Year');
    await pressButton(page, /choose a year/);
  }),
  createReportState('empty', async page => {
    await selectOption(page, 'Year');
    await pressButton(page, 'Previous year');
  }),
];
