import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { version } from '../../../package.json';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { createExtensionsFakes } from '../../../test/fakes/extensions';
import { appState } from './appState';
import { createFilesStandIns } from './createFilesStandIns';
import { createPersistentDatabase } from './createPersistentDatabase';
import { createPersistentFakes } from './createPersistentFakes';
import { createSocialStandIns } from './createSocialStandIns';
import { createSyncStandIns } from './createSyncStandIns';
import { DateTimeField } from './DateTimeField';
import { keyValueStore } from './keyValueStore';
import { locale } from './locale';
import { captureView } from './reports/captureView';
import { readFont } from './reports/readFont';
import { storageFaults } from './storageFaults';
import { createToiletsStandIns } from './toilets/createToiletsStandIns';

const API_URL = `http://127.0.0.1:${import.meta.env.API_PORT}`;

/** The fakes of the tests, with browser stand-ins where a browser can do more. */
export const createPreviewPlatform = async () => {
  const SQL = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const fakes = createFakePlatform(SQL);
  return {
    ...fakes,
    config: {
      ...fakes.config,
      apiUrl: API_URL,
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
    fontFiles: { readFont },
    viewCapture: { captureView },
    ...createExtensionsFakes({ keyValueStore, locale }),
    ...createPersistentFakes(),
    ...createFilesStandIns(fakes),
    ...createSocialStandIns(fakes, API_URL),
    ...createSyncStandIns(),
    ...createToiletsStandIns(fakes),
  };
};
