import { openTab, restartApp, selectOption } from '../helpers/app';
import { storeVisits } from '../helpers/records';
import { ADVISORY_VISITS } from '../helpers/sampleVisits';
import { restartWithQueryFault } from '../helpers/standIns';

const openInsights = page => openTab(page, 'Insights');

export const states = [
  { name: 'empty', steps: openInsights },
  { name: 'locked', scenario: 'demo', steps: openInsights },
  { name: 'week', scenario: 'member', steps: openInsights },
  {
    name: 'month',
    scenario: 'member',
    options: { locale: 'en-US' },
    steps: async page => {
      await openInsights(page);
      await selectOption(page, '30 days');
    },
  },
  {
    name: 'member-empty',
    scenario: 'member',
    steps: async page => {
      await page.evaluate(() =>
        window.twoply.platform.database.query('DELETE FROM visits'),
      );
      await restartApp(page);
      await openInsights(page);
    },
  },
  {
    name: 'advisories',
    steps: async page => {
      await storeVisits(page, ADVISORY_VISITS);
      await openInsights(page);
    },
  },
  {
    name: 'error',
    scenario: 'member',
    steps: async page => {
      await restartWithQueryFault(page);
      await openInsights(page);
    },
  },
];
