import { getButton, openApp, openTab, pressButton } from '../helpers/app';
import {
  openMembership,
  openSettings,
  revealText,
  toggleSwitch,
} from '../helpers/settings';
import {
  restartWithQueryFault,
  suspendApiRequests,
  suspendStandIn,
} from '../helpers/standIns';

const revealProgress = (page, name) =>
  page
    .getByRole('progressbar', { name })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

/** A state in which `open(page)` shows a screen whose queries never finish. */
const createQueryState = (name, open) => ({
  name,
  scenario: 'member',
  steps: async page => {
    await restartWithQueryFault(page, { isSuspended: true });
    await open(page);
    await page.getByRole('progressbar').first().waitFor();
  },
});

const openReports = async page => {
  await openTab(page, 'Insights');
  await pressButton(page, 'Reports');
};

export const states = [
  createQueryState('history', page => openTab(page, 'History')),
  createQueryState('insights', page => openTab(page, 'Insights')),
  createQueryState('report', openReports),
  {
    name: 'pdf',
    scenario: 'member',
    steps: async page => {
      await openReports(page);
      await getButton(page, 'Share PDF').waitFor();
      await suspendStandIn(page, 'fontFiles', ['readFont']);
      await pressButton(page, 'Share PDF');
      await revealProgress(page, 'Making the PDF');
    },
  },
  {
    name: 'prices',
    steps: async page => {
      await suspendStandIn(page, 'billing', ['loadProducts']);
      await openMembership(page);
      await revealProgress(page, 'Loading prices');
    },
  },
  {
    name: 'purchase',
    steps: async page => {
      await suspendStandIn(page, 'billing', ['purchaseProduct']);
      await openMembership(page);
      await pressButton(page, /^Subscribe for/);
    },
  },
  {
    name: 'toilets',
    steps: async page => {
      await suspendApiRequests(page, '/toilets');
      await pressButton(page, 'Toilets nearby');
      await revealProgress(page, 'Looking for toilets');
    },
  },
  {
    name: 'friends',
    time: null,
    steps: async page => {
      await suspendApiRequests(page, '/profile');
      await openApp(page);
      await openTab(page, 'Friends');
      await revealProgress(page, 'Loading friends');
    },
  },
  {
    name: 'wall',
    scenario: 'friends',
    time: null,
    steps: async page => {
      await openTab(page, 'Friends');
      await getButton(page, 'Visit wall of Demo friend').waitFor();
      await suspendApiRequests(page, '/notes');
      await pressButton(page, 'Visit wall of Demo friend');
      await revealProgress(page, 'Loading the wall');
    },
  },
  {
    name: 'backup',
    scenario: 'demo',
    steps: async page => {
      await openSettings(page);
      await suspendStandIn(page, 'share', ['shareFile']);
      await pressButton(page, 'Save a backup');
      await revealProgress(page, /backup/);
    },
  },
  {
    name: 'icloud',
    steps: async page => {
      await openSettings(page);
      await suspendStandIn(page, 'cloudKit', ['fetchChanges']);
      await toggleSwitch(page, 'iCloud sync');
      await revealText(page, 'Syncing…');
    },
  },
];
