import * as Keychain from 'react-native-keychain';
import { appLock } from '../../../platform/security/appLock';
import { secureStore } from '../../../platform/security/secureStore';

jest.mock('../../../platform/specs/NativeScreenPrivacy', () => ({}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => ({
  get: () => ({}),
  getEnforcing: () => ({}),
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain'),
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const items = new Map();
  jest.resetAllMocks();
  Keychain.getAllGenericPasswordServices.mockImplementation(async () => [
    ...items.keys(),
  ]);
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    items.delete(service),
  );
  Keychain.setGenericPassword.mockImplementation(
    async (_, password, { service }) => items.set(service, { password }),
  );
});

test('clear keeps only the items of pending deletions', async () => {
  await secureStore.setItem('token', 'first');
  await secureStore.setItem('pendingDeletion.social', 'second');

  await secureStore.clear();

  expect(await secureStore.getItem('token')).toBeNull();
  expect(await secureStore.getItem('pendingDeletion.social')).toBe('second');
});

test('a failed read rejects instead of reporting a missing item', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('I/O error.'));

  await expect(secureStore.getItem('token')).rejects.toThrow('I/O error.');
});

test.each([
  [true, 'FaceID', 'faceId'],
  [true, 'Fingerprint', 'fingerprint'],
  [true, null, 'passcode'],
  [false, 'Fingerprint', null],
])(
  'passcode %s with biometry %s gives the method %s',
  async (hasPasscode, biometryType, expectedMethod) => {
    Keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
    Keychain.getSupportedBiometryType.mockResolvedValue(biometryType);

    expect(await appLock.getMethod()).toBe(expectedMethod);
  },
);

test('an invalidated lock item is replaced by a protected one', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce({
    code: 'E_AUTH_INVALIDATED',
  });

  expect(await appLock.authenticate('Unlock')).toBe(true);
  expect(Keychain.setGenericPassword.mock.calls[0][2].accessControl).toBe(
    'BiometryAnyOrDevicePasscode',
  );
});

test('a missing lock item does not unlock without a prompt', async () => {
  Keychain.getGenericPassword
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });

  expect(await appLock.authenticate('Unlock')).toBe(false);
});

test('a cancelled prompt is not shown a second time', async () => {
  Keychain.getGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  await appLock.authenticate('Unlock');

  expect(Keychain.getGenericPassword).toHaveBeenCalledTimes(1);
});
