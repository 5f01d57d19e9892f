import { PENDING_DELETION_PREFIX } from '../../../constants/secureStore';

/** `onChange(entries)` is called after each write. */
export const createFakeSecureStore = ({ entries = {}, onChange } = {}) => {
  const values = new Map(Object.entries(entries));
  let shouldFail = () => false;

  const getEntries = () => Object.fromEntries(values);

  const throwIfFailing = (methodName, name) => {
    if (shouldFail(methodName, name)) {
      throw new Error(`Simulated keychain failure of ${methodName}.`);
    }
  };

  const defineWrite = (methodName, write) => async (name, value) => {
    throwIfFailing(methodName, name);
    write(name, value);
    onChange?.(getEntries());
  };

  return {
    getItem: async name => {
      throwIfFailing('getItem', name);
      return values.get(name) ?? null;
    },
    setItem: defineWrite('setItem', (name, value) => values.set(name, value)),
    removeItem: defineWrite('removeItem', name => values.delete(name)),
    clear: defineWrite('clear', () =>
      [...values.keys()]
        .filter(name => !name.startsWith(PENDING_DELETION_PREFIX))
        .forEach(name => values.delete(name)),
    ),
    /** Makes each call for which `predicate(methodName, name)` is true reject. */
    failWhen: predicate => {
      shouldFail = predicate;
    },
    stopFailing: () => {
      shouldFail = () => false;
    },
    getEntries,
  };
};
