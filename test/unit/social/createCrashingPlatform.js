import { createSocialFakes } from '../../fakes/social';

/**
 * Wraps `platform` so that the process dies at its `crashIndex`th durable step:
 * a key-value write, an SQL statement, a commit, or a request reaching the
 * server. That step and every later one fail and have no effect. A crash that
 * follows a step therefore also stands for losing that step's result.
 */
export const createCrashingPlatform = (platform, crashIndex) => {
  const { database, keyValueStore } = platform;
  const { server } = platform.http;
  let stepCount = null;

  const hasCrashed = () => stepCount !== null && stepCount > crashIndex;

  const guardStep =
    step =>
    (...args) => {
      if (stepCount !== null) {
        stepCount++;
      }
      if (hasCrashed()) {
        throw new Error(`Simulated crash at step ${crashIndex}.`);
      }
      return step(...args);
    };

  return {
    ...platform,
    ...createSocialFakes({ handleRequest: guardStep(server.handleRequest) }),
    keyValueStore: {
      ...keyValueStore,
      setString: guardStep(keyValueStore.setString),
    },
    database: {
      query: async (...args) => guardStep(database.query)(...args),
      runTransaction: callback =>
        database.runTransaction(async transaction => {
          const result = await callback({
            query: guardStep(transaction.query),
          });
          return guardStep(() => result)();
        }),
    },
    startCountingSteps: () => {
      stepCount = 0;
    },
    hasCrashed,
  };
};
