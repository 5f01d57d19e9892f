import { openTab, pressButton, selectOption } from '../helpers/app';
import { storeVisits } from '../helpers/records';
import { FULLEST_VISIT, TWENTY_VISITS_TODAY } from '../helpers/sampleVisits';
import { restartWithQueryFault } from '../helpers/standIns';
import { getVisitRows } from '../helpers/visits';

const openHistory = async (page, ...buttonNames) => {
  await openTab(page, 'History');
  for (const buttonName of buttonNames) {
    await pressButton(page, buttonName);
  }
};

const openVisit = async (page, visit) => {
  await storeVisits(page, [visit]);
  await openHistory(page);
  await getVisitRows(page).click();
};

const URINE_VISIT = { at: '2026-06-17T08:14:00+01:00', urineColour: 4 };

export const states = [
  { name: 'empty', steps: openHistory },
  { name: 'month', scenario: 'demo', steps: openHistory },
  {
    name: 'past-day',
    scenario: 'demo',
    steps: async page => {
      await openHistory(page, 'Previous month');
      await selectOption(page, /12 May/);
    },
  },
  {
    name: 'busy-day',
    options: { locale: 'en-US' },
    steps: async page => {
      await storeVisits(page, [FULLEST_VISIT, ...TWENTY_VISITS_TODAY]);
      await openHistory(page);
    },
  },
  {
    name: 'empty-month',
    steps: async page => {
      await storeVisits(page, [URINE_VISIT]);
      await openHistory(page, 'Previous month');
    },
  },
  {
    name: 'month-picker',
    scenario: 'demo',
    steps: page => openHistory(page, /choose a month/),
  },
  {
    name: 'error',
    steps: async page => {
      await restartWithQueryFault(page);
      await openHistory(page);
    },
  },
  { name: 'detail', steps: page => openVisit(page, URINE_VISIT) },
  { name: 'fullest-detail', steps: page => openVisit(page, FULLEST_VISIT) },
  {
    name: 'deleted',
    steps: async page => {
      await openVisit(page, URINE_VISIT);
      await pressButton(page, 'Delete visit');
    },
  },
  {
    name: 'edit',
    steps: async page => {
      await openVisit(page, FULLEST_VISIT);
      await pressButton(page, 'Edit visit');
    },
  },
  { name: 'add-past', steps: page => openHistory(page, 'Add past visit') },
  {
    name: 'leave-dialog',
    steps: async page => {
      await openHistory(page, 'Add past visit');
      await selectOption(page, /^Type 3,/);
      await pressButton(page, 'Back');
    },
  },
];
