import {
  getButton,
  pressButton,
  selectOption,
  setStorageFailing,
} from '../helpers/app';
import { LONGEST_APP_NAME, LONGEST_NOTE } from '../helpers/sampleVisits';
import { openLogVisit, selectStoolType, timeVisit } from '../helpers/visits';

const checkOption = (page, name) =>
  page.getByRole('checkbox', { name }).click();

const openUrinePage = async (page, buttonName) => {
  await openLogVisit(page, 'Urine');
  await pressButton(page, buttonName);
};

export const states = [
  {
    name: 'stool',
    steps: async page => {
      await timeVisit(page, 222);
      await selectStoolType(page, 4);
    },
  },
  {
    name: 'urine',
    scenario: 'demo',
    options: { locale: 'en-US' },
    steps: async page => {
      await timeVisit(page, 755);
      await selectOption(page, 'Urine');
      await selectOption(page, /^Colour 3,/);
    },
  },
  {
    name: 'invalid',
    steps: async page => {
      await openLogVisit(page, 'Both');
      await pressButton(page, /^Edit time/);
      await page.getByLabel('Minutes').fill('999');
      await page.getByLabel('Time', { exact: true }).fill('23:00');
      await pressButton(page, /^Save/);
    },
  },
  {
    name: 'blood',
    steps: async page => {
      await openUrinePage(page, /^Pink, brown/);
      await checkOption(page, /^Pink or red/);
      await pressButton(page, 'Done');
      await checkOption(page, 'Blood seen');
    },
  },
  {
    name: 'longest-note',
    steps: async page => {
      await openLogVisit(page, 'Stool');
      await pressButton(page, 'Note and scrolling app');
      await page.getByLabel('Note', { exact: true }).fill(LONGEST_NOTE);
      await page.getByLabel('Another app').fill(LONGEST_APP_NAME);
    },
  },
  {
    name: 'review',
    steps: async page => {
      await pressButton(page, 'Start');
      await getButton(page, 'Finish').waitFor();
      await page.clock.fastForward('03:02:00');
      await page.getByText('Check the duration').waitFor();
    },
  },
  {
    name: 'save-failed',
    steps: async page => {
      await openLogVisit(page, 'Stool');
      await selectStoolType(page, 2);
      await setStorageFailing(page, 'write', true);
      await pressButton(page, /^Save/);
    },
  },
  {
    name: 'discard-dialog',
    steps: async page => {
      await openLogVisit(page, 'Stool');
      await pressButton(page, 'Discard this visit');
    },
  },
  {
    name: 'bristol-guide',
    steps: async page => {
      await openLogVisit(page, 'Stool');
      await pressButton(page, 'Bristol guide');
    },
  },
  {
    name: 'urine-guide',
    steps: page => openUrinePage(page, 'Urine colour guide'),
  },
  { name: 'compare', steps: page => openUrinePage(page, 'Compare shades') },
  {
    name: 'flags',
    steps: async page => {
      await openUrinePage(page, /^Pink, brown/);
      await checkOption(page, /^Bright/);
    },
  },
];
