export const createFakeKeyValueStore = () => {
  const values = new Map();
  let shouldFail = () => false;

  const guard =
    (methodName, method) =>
    (...args) => {
      if (shouldFail(methodName, args[0])) {
        throw new Error(`Simulated failure of ${methodName}.`);
      }
      return method(...args);
    };

  return {
    getString: guard('getString', key => values.get(key) ?? null),
    setString: guard('setString', (key, value) => values.set(key, value)),
    removeItem: guard('removeItem', key => values.delete(key)),
    clear: guard('clear', () => values.clear()),
    /** Makes each call for which `predicate(methodName, key)` is true throw. */
    failWhen: predicate => {
      shouldFail = predicate;
    },
    stopFailing: () => {
      shouldFail = () => false;
    },
    getEntries: () => Object.fromEntries(values),
  };
};
