import { NativeModules } from 'react-native';
import { createConfig } from '../../../platform/createConfig';

const setScriptUrl = scriptURL => {
  NativeModules.SourceCode = { getConstants: () => ({ scriptURL }) };
};

beforeEach(() => setScriptUrl('http://localhost:8081/index.bundle'));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:8000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
  ['file:///Twoply.app/main.jsbundle', null],
  [null, null],
])('a debug build loaded from %s has apiUrl %s', (scriptUrl, expectedUrl) => {
  setScriptUrl(scriptUrl);
  expect(createConfig({}).apiUrl).toBe(expectedUrl);
});

test('a configured apiUrl overrides the Metro host', () => {
  const apiUrl = 'https://api.example.com';
  expect(createConfig({ apiUrl }).apiUrl).toBe(apiUrl);
});

test('a release build reports empty settings as null', () => {
  jest.replaceProperty(global, '__DEV__', false);
  expect(createConfig({ apiUrl: '', supportEmail: null })).toEqual({
    apiUrl: null,
    supportEmail: null,
    privacyUrl: null,
    termsUrl: null,
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
  });
});
