import { migrateDatabase } from '../../repositories/migrations';
import { saveBackupStatus } from '../../services/backup/backupStatus';
import { saveSettings } from '../../services/settingsService';
import { grantMembership } from '../../test/helpers/membership';
import { getLocalDate } from '../../utils/dates';
import { seedHistory } from './seedHistory';
import { seedPurchases } from './seedPurchases';

/** About three months. */
export const DEMO_HISTORY = { visitCount: 530, visitsPerDay: [5, 7] };

/** Ten years. */
export const LARGE_HISTORY = { visitCount: 36500, visitsPerDay: [10, 10] };

const DEMO_PURCHASES = {
  purchasedIds: [
    'cactus',
    'magazines',
    'bunting',
    'bunny',
    'winter',
    'forest',
    'onsen',
    'catCafe',
    'undersea',
  ],
  equippedIds: ['cactus', 'bunting'],
};

const MEMBER_PURCHASES = {
  purchasedIds: [
    'cactus',
    'radio',
    'goldenPlunger',
    'discoBall',
    'bunny',
    'potto',
    'royal',
    'onsen',
    'hotel',
  ],
  equippedIds: ['royal', 'hotel', 'goldenPlunger'],
};

/** `onLaunch(platform)` runs once the seeded app has been rendered. */
export const SCENARIOS = {
  newUser: { label: 'New user', onboardingDone: false },
  empty: { label: 'Empty' },
  demo: {
    label: 'Three months',
    history: DEMO_HISTORY,
    purchases: DEMO_PURCHASES,
  },
  friends: {
    label: 'With a friend',
    history: DEMO_HISTORY,
    purchases: DEMO_PURCHASES,
    onLaunch: ({ demoFriend }) => demoFriend.greetUser(),
  },
  member: {
    label: 'Member',
    history: DEMO_HISTORY,
    purchases: MEMBER_PURCHASES,
    isMember: true,
  },
  largeHistory: { label: 'Ten years', history: LARGE_HISTORY, isMember: true },
};

/** Fills the empty storage of `platform` with a value of `SCENARIOS`. */
export const seedScenario = async (
  platform,
  { history, purchases, isMember = false, onboardingDone = true },
) => {
  await migrateDatabase(platform.database);
  saveSettings(platform, { onboardingDone });
  if (history) {
    await seedHistory(platform, history);
    saveBackupStatus(platform, {
      lastBackupDate: getLocalDate(platform.locale),
    });
  }
  if (isMember) {
    grantMembership(platform);
  }
  if (purchases) {
    await seedPurchases(platform, purchases, isMember);
  }
};
