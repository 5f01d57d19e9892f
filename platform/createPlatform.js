import { createSerializedDatabase } from '../utils/createSerializedDatabase';
import { createAppIconAdapters } from './appIcon';
import { appState } from './appState';
import { createBillingAdapters } from './billing';
import { createConfig } from './createConfig';
import { createKeyValueStore } from './createKeyValueStore';
import { createSqliteDriver } from './createSqliteDriver';
import { DateTimeField } from './DateTimeField';
import { createExtensionsAdapters } from './extensions';
import { createFilesAdapters } from './files';
import { haptics } from './haptics';
import { createHealthAdapters } from './health';
import { linking } from './linking';
import { locale } from './locale';
import { createRemindersAdapters } from './reminders';
import { createReportsAdapters } from './reports';
import { createSecurityAdapters } from './security';
import { createSocialAdapters } from './social';
import { createSyncAdapters } from './sync';
import { createToiletsAdapters } from './toilets';

/** Assembles the device adapters. Storage opens on first use, not here. */
export const createPlatform = () => {
  const config = createConfig();
  const keyValueStore = createKeyValueStore();

  return {
    config,
    database: createSerializedDatabase(createSqliteDriver()),
    keyValueStore,
    haptics,
    locale,
    appState,
    linking,
    DateTimeField,
    ...createBillingAdapters(),
    ...createRemindersAdapters(),
    ...createSecurityAdapters(),
    ...createToiletsAdapters(),
    ...createFilesAdapters(),
    ...createReportsAdapters(),
    ...createSocialAdapters(config),
    ...createExtensionsAdapters(keyValueStore),
    ...createHealthAdapters(),
    ...createSyncAdapters(),
    ...createAppIconAdapters(),
  };
};
