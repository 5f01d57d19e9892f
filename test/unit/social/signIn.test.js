import { createAuthorizedClient } from '../../../repositories/api/createAuthorizedClient';
import { createSocialApi } from '../../../repositories/api/createSocialApi';
import { selectIsLaunched } from '../../../store/launchSlice';
import { updateSettings } from '../../../store/settingsSlice';
import { selectProfile } from '../../../store/social/socialSelectors';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { injectRouteFault, listRequests } from '../../helpers/social';
import { flushTasks, launchStore } from '../../helpers/store';

let platform;

const createApi = () =>
  createSocialApi(
    createAuthorizedClient(platform, new AbortController().signal),
  );
const countSignIns = () => listRequests(platform, 'POST /auth/token').length;

beforeEach(async () => {
  platform = await createTestPlatform();
});

test('a later launch reuses the identity and the token', async () => {
  const profile = await createApi().getProfile();

  expect(await createApi().getProfile()).toEqual(profile);
  expect(countSignIns()).toBe(1);
});

test('the secret and the token are stored only in the keychain', async () => {
  await launchStore(platform);
  const [{ body }] = listRequests(platform, 'POST /auth/token');
  const storedValues = JSON.stringify(platform.keyValueStore.getEntries());
  const keychainEntries = platform.secureStore.getEntries();

  expect(keychainEntries['social.identity']).toContain(body.secret);
  expect(storedValues).not.toContain(body.secret);
  expect(storedValues).not.toContain(keychainEntries['social.token']);
});

test('the token is renewed before it expires', async () => {
  const api = createApi();
  await api.getProfile();
  await flushTasks(59 * MS_PER_MINUTE);
  await api.getProfile();

  expect(countSignIns()).toBe(2);
  expect(listRequests(platform, 'GET /profile')).toHaveLength(2);
});

test('concurrent 401 responses share one renewal', async () => {
  const api = createApi();
  await api.getProfile();
  platform.http.server.tables.tokens.clear();
  await Promise.all([api.getProfile(), api.listFriends(), api.listNotes()]);

  expect(countSignIns()).toBe(2);
});

test('a second 401 is an error, not a loop', async () => {
  injectRouteFault(platform, 'GET /profile', { response: { status: 401 } });

  await expect(createApi().getProfile()).rejects.toMatchObject({ status: 401 });
  expect(listRequests(platform, 'GET /profile')).toHaveLength(2);
});

test('a failed keychain read never creates a new identity', async () => {
  const profile = await createApi().getProfile();
  await platform.secureStore.removeItem('social.token');
  platform.secureStore.failWhen(
    (methodName, name) =>
      methodName === 'getItem' && name === 'social.identity',
  );
  await expect(createApi().getProfile()).rejects.toThrow('keychain');
  platform.secureStore.stopFailing();

  expect(await createApi().getProfile()).toEqual(profile);
});

test('an identity that could not be stored is not registered', async () => {
  platform.secureStore.failWhen(methodName => methodName === 'setItem');

  await expect(createApi().getProfile()).rejects.toThrow('keychain');
  expect(platform.http.requests).toEqual([]);
});

test('launch does not wait for the server', async () => {
  platform.http.injectFaults(() => ({ requestDelayMs: Infinity }));

  expect(selectIsLaunched((await launchStore(platform)).getState())).toBe(true);
});

test('nothing is sent until onboarding is done', async () => {
  platform = await createTestPlatform({ settings: { onboardingDone: false } });
  const store = await launchStore(platform);
  await flushTasks(10 * MS_PER_MINUTE);
  expect(platform.http.requests).toEqual([]);

  store.dispatch(updateSettings({ onboardingDone: true }));
  await flushTasks();
  expect(selectProfile(store.getState())).not.toBeNull();
});
