import { MS_PER_SECOND } from '../../utils/dates';

const getSyncIdentifier = (symptom, visitId) => `${symptom}:${visitId}`;

/** `nativeModule` implements the `NativeHealthIOS` spec. */
export const createHealth = nativeModule => ({
  isAuthorized: symptom => nativeModule.isAuthorized(symptom),
  requestWriteAuthorization: () => nativeModule.requestWriteAuthorization(),
  saveSample: ({ symptom, visitId, version, startedAt, durationSec }) =>
    nativeModule.saveSample(
      symptom,
      getSyncIdentifier(symptom, visitId),
      version,
      startedAt,
      startedAt + durationSec * MS_PER_SECOND,
    ),
  deleteSample: (symptom, visitId) =>
    nativeModule.deleteSamples(symptom, getSyncIdentifier(symptom, visitId)),
  deleteAllSamples: symptom => nativeModule.deleteSamples(symptom, null),
});
