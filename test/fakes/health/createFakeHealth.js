import { createHealth } from '../../../platform/health/createHealth';
import { SYMPTOMS } from '../../../services/health/symptoms';
import { createNativeError } from '../createNativeError';

/**
 * The real adapter over an in-memory HealthKit. `onChange(state)` receives a
 * value that can be passed back as `initialState`.
 */
export const createFakeHealth = ({ initialState, onChange } = {}) => {
  // `authorizedSymptoms` is null until the permission sheet has been answered.
  let state = initialState ?? { authorizedSymptoms: null, samples: [] };
  let sheetAnswer = SYMPTOMS;
  let isLocked = false;

  const setState = changes => {
    state = { ...state, ...changes };
    onChange?.(state);
  };

  const isAuthorized = symptom =>
    state.authorizedSymptoms?.includes(symptom) ?? false;

  const requireAuthorization = symptom => {
    if (!isAuthorized(symptom)) {
      throw createNativeError('health_4');
    }
  };

  const nativeModule = {
    isAvailable: () => true,
    isAuthorized,
    requestWriteAuthorization: async () =>
      setState({ authorizedSymptoms: state.authorizedSymptoms ?? sheetAnswer }),
    saveSample: async (
      symptom,
      syncIdentifier,
      syncVersion,
      startMs,
      endMs,
    ) => {
      requireAuthorization(symptom);
      const storedSample = state.samples.find(
        sample => sample.syncIdentifier === syncIdentifier,
      );
      if (!storedSample || syncVersion > storedSample.syncVersion) {
        setState({
          samples: [
            ...state.samples.filter(sample => sample !== storedSample),
            { symptom, syncIdentifier, syncVersion, startMs, endMs },
          ],
        });
      }
    },
    deleteSamples: async (symptom, syncIdentifier) => {
      requireAuthorization(symptom);
      // A locked phone caches saves, but cannot search the encrypted store.
      if (isLocked) {
        throw createNativeError('health_6');
      }
      setState({
        samples: state.samples.filter(
          sample =>
            sample.symptom !== symptom ||
            (syncIdentifier && sample.syncIdentifier !== syncIdentifier),
        ),
      });
    },
  };

  return {
    ...createHealth(nativeModule),
    nativeModule,
    listSamples: () => state.samples,
    hasRequestedAuthorization: () => state.authorizedSymptoms !== null,
    /** Sets the symptoms that the user allows, on the sheet or afterwards. */
    setAllowedSymptoms: symptoms => {
      sheetAnswer = symptoms;
      setState({ authorizedSymptoms: state.authorizedSymptoms && symptoms });
    },
    setLocked: value => {
      isLocked = value;
    },
  };
};
