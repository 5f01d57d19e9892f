import {
  getButton,
  pressButton,
  restartApp,
  setStorageFailing,
} from '../helpers/app';
import { storeRolls, storeVisits } from '../helpers/records';
import { ADVISORY_VISITS, TWENTY_VISITS_TODAY } from '../helpers/sampleVisits';
import { saveVisit, selectStoolType, timeVisit } from '../helpers/visits';

const sitFor = async (page, duration) => {
  await pressButton(page, 'Start');
  await getButton(page, 'Finish').waitFor();
  await page.clock.fastForward(duration);
};

export const states = [
  { name: 'empty' },
  { name: 'idle', scenario: 'demo' },
  { name: 'sitting', scenario: 'demo', steps: page => sitFor(page, '03:42') },
  { name: 'long-sit', steps: page => sitFor(page, '01:12:00') },
  {
    name: 'cancel-dialog',
    steps: async page => {
      await sitFor(page, '00:20');
      await pressButton(page, 'Cancel visit');
    },
  },
  {
    name: 'saved',
    steps: async page => {
      await timeVisit(page, 222);
      await selectStoolType(page, 4);
      await saveVisit(page);
    },
  },
  {
    name: 'largest-figures',
    steps: async page => {
      await storeRolls(page, 1234567);
      await storeVisits(page, TWENTY_VISITS_TODAY);
    },
  },
  {
    name: 'notices',
    steps: async page => {
      await storeVisits(page, ADVISORY_VISITS);
      await timeVisit(page, 60);
      await pressButton(page, 'Close Log visit');
      await getButton(page, 'Close Log visit').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'recovery',
    steps: async page => {
      await setStorageFailing(page, 'read', true);
      await restartApp(page);
      await getButton(page, 'Try again').waitFor();
    },
  },
];
