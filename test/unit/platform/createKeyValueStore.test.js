// Runs the library's real JavaScript over a replacement for its JSI functions.
let instances;
let isAvailable;

const createBinding =
  operation =>
  (...args) =>
    isAvailable ? operation(instances.get(args.at(-1)), ...args) : undefined;

const setValue = createBinding((values, key, value) =>
  Boolean(values.set(key, value)),
);

const JSI_BINDINGS = {
  setupMMKVInstance: id =>
    Boolean(instances.set(id, instances.get(id) ?? new Map())),
  getStringMMKV: createBinding((values, key) => values.get(key) ?? null),
  setStringMMKV: setValue,
  setBoolMMKV: setValue,
  containsKeyMMKV: createBinding((values, key) => values.has(key)),
  removeValueMMKV: createBinding((values, key) => values.delete(key) || true),
  getAllKeysMMKV: createBinding(values => [...values.keys()]),
  clearMMKV: createBinding(values => values.clear() ?? true),
};

/** Loads the library afresh, as a new process would; `instances` persists. */
const launchStore = () => {
  jest.resetModules();
  require('react-native').NativeModules.MMKVStorage = { install: () => true };
  return require('../../../platform/createKeyValueStore').createKeyValueStore();
};

beforeEach(() => {
  instances = new Map([['mmkvIdStore', new Map()]]);
  isAvailable = true;
  Object.assign(global, JSI_BINDINGS);
});

test('a missing key reads as null', () => {
  expect(launchStore().getString('settings')).toBeNull();
});

test('a value survives a relaunch', () => {
  launchStore().setString('settings', '{"lockOn":true}');
  expect(launchStore().getString('settings')).toBe('{"lockOn":true}');
});

test('removeItem deletes only its key', () => {
  const store = launchStore();
  store.setString('settings', 'a');
  store.setString('wallet', 'b');
  store.removeItem('settings');
  expect(store.getString('settings')).toBeNull();
  expect(store.getString('wallet')).toBe('b');
});

test('a cleared store is empty, not corrupt, after a relaunch', () => {
  const store = launchStore();
  store.setString('settings', 'a');
  store.clear();
  expect(launchStore().getString('settings')).toBeNull();
});

test.each([
  ['getString', ['settings']],
  ['setString', ['settings', 'a']],
  ['removeItem', ['settings']],
  ['clear', []],
])('%s throws when the instance is unavailable', (methodName, args) => {
  const store = launchStore();
  isAvailable = false;
  expect(() => store[methodName](...args)).toThrow('instance is unavailable');
});

test('a file that MMKV discarded fails the first read, and a retry succeeds', () => {
  launchStore().setString('settings', 'a');
  instances.get('twoply').clear();
  const store = launchStore();
  expect(() => store.getString('settings')).toThrow('discarded');
  expect(store.getString('settings')).toBeNull();
});
