// Ties each TurboModule spec to the fakes that the other tests run against:
// spec -> adapter -> fake, and back from the fake to the app's calls.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createFakeHealth } from '../../fakes/health/createFakeHealth';
import { nodeFontFiles } from '../../fakes/reports/nodeFontFiles';
import {
  createNativeModuleMock,
  listSpecNames,
  parseSpec,
} from '../../helpers/nativeModules';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const APP_DIRECTORIES = [
  'components',
  'context',
  'hooks',
  'navigation',
  'repositories',
  'screens',
  'services',
  'store',
  'utils',
];

/** Returns the code under `directory`, without comments or TurboModule specs. */
const readSources = directory =>
  readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
    .filter(filePath => filePath.endsWith('.js') && !/^specs\b/.test(filePath))
    .map(filePath =>
      readFileSync(path.join(PROJECT_ROOT, directory, filePath), 'utf8'),
    )
    .join('\n')
    .replace(/\/\*\*.*?\*\/|^\s*\/\/[^\n]*/gms, '');

const adapterSource = readSources('platform');
const appSource = APP_DIRECTORIES.map(readSources).join('\n');

/** Answers any property read or call with itself. */
const createLibraryStub = () => {
  const stub = new Proxy(() => {}, {
    get: (_, key) => (key === Symbol.toPrimitive ? () => '' : stub),
    apply: () => stub,
    construct: () => stub,
  });
  return stub;
};

const listDeviceLibraries = () =>
  [...(adapterSource + appSource).matchAll(/from '([^.'][^']*)'/g)]
    .map(match => match[1])
    .filter(
      name => /react-native|sqlite/.test(name) && name !== 'react-native',
    );

/** Builds the real platform object over stubbed libraries and spec mocks. */
const loadPlatform = os => {
  jest.resetModules();
  listDeviceLibraries().forEach(name => jest.doMock(name, createLibraryStub));
  require('react-native').Platform.OS = os;
  const otherSuffix = os === 'ios' ? 'Android' : 'IOS';
  const nativeModules = {};
  for (const specName of listSpecNames()) {
    nativeModules[specName] = specName.endsWith(otherSuffix)
      ? null
      : createNativeModuleMock(specName).nativeModule;
    jest.doMock(`../../../platform/specs/${specName}`, () => nativeModules);
  }
  const { createPlatform } = require('../../../platform/createPlatform');
  return { platform: createPlatform(), nativeModules };
};

/** Lists the members of an adapter. Components and absent adapters have none. */
const listMembers = adapter =>
  adapter && typeof adapter === 'object' ? Object.keys(adapter) : [];

describe.each(['ios', 'android'])('on %s', os => {
  let platform;
  let nativeModules;
  let fakes;

  beforeAll(async () => {
    fakes = createFakePlatform(await initSqlJs(), {
      fontFiles: nodeFontFiles,
      health: createFakeHealth(),
    });
    ({ platform, nativeModules } = loadPlatform(os));
  });

  test('the platform and the fakes have the same keys', () => {
    expect(Object.keys(fakes).sort()).toEqual(Object.keys(platform).sort());
  });

  test('each method of an adapter exists in its fake', () => {
    const missingMethods = Object.entries(platform).flatMap(([key, adapter]) =>
      listMembers(adapter)
        .filter(name => typeof adapter[name] === 'function')
        .filter(name => typeof fakes[key]?.[name] !== 'function')
        .map(name => `${key}.${name}`),
    );
    expect(missingMethods).toEqual([]);
  });

  test('the app uses no member that only a fake has', () => {
    const usedMembers = Object.keys(platform)
      .filter(key => platform[key])
      .flatMap(key =>
        listMembers(fakes[key])
          .filter(name => !(name in platform[key]))
          .map(name => `${key}.${name}`),
      )
      .filter(member =>
        new RegExp(`\\b${member.replace('.', '\\s*\\??\\.')}\\b`).test(
          appSource,
        ),
      );
    expect(usedMembers).toEqual([]);
  });

  test('each member of a spec is used by an adapter', () => {
    const adapters = Object.values(platform);
    const unusedMembers = listSpecNames()
      .filter(specName => nativeModules[specName])
      // A module that is itself the adapter is compared with its fake above.
      .filter(specName => !adapters.includes(nativeModules[specName]))
      .flatMap(specName => {
        const { methods, eventEmitters } = parseSpec(specName);
        return [...methods, ...eventEmitters]
          .filter(({ name }) => !adapterSource.includes(`.${name}(`))
          .map(({ name }) => `${specName}.${name}`);
      });
    expect(unusedMembers).toEqual([]);
  });
});
