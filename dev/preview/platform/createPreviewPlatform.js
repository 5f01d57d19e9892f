import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { version } from '../../../package.json';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { createAppIconStandIns } from './appIcon';
import { appState } from './appState';
import { createBillingStandIns } from './billing';
import { createPersistentDatabase } from './createPersistentDatabase';
import { DateTimeField } from './DateTimeField';
import { createExtensionsStandIns } from './extensions';
import { createFilesStandIns } from './files';
import { createHealthStandIns } from './health';
import { keyValueStore } from './keyValueStore';
import { locale } from './locale';
import { createRemindersStandIns } from './reminders';
import { createReportsStandIns } from './reports';
import { createSecurityStandIns } from './security';
import { createSocialStandIns } from './social';
import { storageFaults } from './storageFaults';
import { createSyncStandIns } from './sync';
import { createToiletsStandIns } from './toilets';

/** The fakes of the tests, with browser stand-ins where a browser can do more. */
export const createPreviewPlatform = async () => {
  const SQL = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const fakes = createFakePlatform(SQL);
  return {
    ...fakes,
    config: {
      ...fakes.config,
      apiUrl: `http://127.0.0.1:${import.meta.env.API_PORT}`,
      appVersion: version,
    },
    appState,
    database: await createPersistentDatabase(SQL),
    keyValueStore,
    linking: {
      ...fakes.linking,
      openUrl: async url => {
        await fakes.linking.openUrl(url);
        window.open(url, '_blank', 'noopener');
      },
    },
    locale,
    DateTimeField,
    storageFaults,
    ...createBillingStandIns(fakes),
    ...createRemindersStandIns(fakes),
    ...createSecurityStandIns(fakes),
    ...createToiletsStandIns(fakes),
    ...createFilesStandIns(fakes),
    ...createReportsStandIns(fakes),
    ...createSocialStandIns(fakes),
    ...createExtensionsStandIns(fakes),
    ...createHealthStandIns(fakes),
    ...createSyncStandIns(fakes),
    ...createAppIconStandIns(fakes),
  };
};
