import {
  getButton,
  pressButton,
  restartApp,
  setStorageFailing,
} from '../helpers/app';
import { storeRolls, storeVisits } from '../helpers/records';
import {
  ADVISORY_VISITS,
  THIRTY_DAILY_VISITS,
  TWENTY_VISITS_TODAY,
} from '../helpers/sampleVisits';
import { saveVisit, selectStoolType, timeVisit } from '../helpers/visits';

const sitFor = async (page, duration) => {
  await pressButton(page, 'Start');
  await getButton(page, 'Finish').waitFor();
  await page.clock.fastForward(duration);
};

const postponeVisit = async (page, durationSec) => {
  await timeVisit(page, durationSec);
  await pressButton(page, 'Close Log visit');
  await getButton(page, 'Close Log visit').waitFor({ state: 'hidden' });
};

const postponeThreeVisits = async page => {
  for (const durationSec of [222, 45, 754]) {
    await postponeVisit(page, durationSec);
    await page.clock.fastForward('40:00');
  }
};

export const states = [
  { name: 'empty' },
  { name: 'idle', scenario: 'demo' },
  { name: 'twilight', time: '2026-06-17T18:30:00+01:00' },
  { name: 'night', time: '2026-06-17T22:30:00+01:00' },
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
      await postponeVisit(page, 60);
    },
  },
  { name: 'unsaved-visits', steps: postponeThreeVisits },
  {
    name: 'unsaved-visits-expanded',
    steps: async page => {
      await postponeThreeVisits(page);
      await pressButton(page, '3 visits to log');
    },
  },
  {
    name: 'backup-suggestion',
    steps: async page => {
      await storeVisits(page, THIRTY_DAILY_VISITS);
      await page.getByText('Keep your history safe').waitFor();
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
