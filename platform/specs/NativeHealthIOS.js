// @flow
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** `symptom` is 'constipation' or 'diarrhea'. No method reads Health data. */
export interface Spec extends TurboModule {
  isAvailable(): boolean;
  isAuthorized(symptom: string): boolean;
  /** Also resolves when the user denies access. */
  requestWriteAuthorization(): Promise<void>;
  /** Replaces a sample with the same `syncIdentifier` and a lower `syncVersion`. */
  saveSample(
    symptom: string,
    syncIdentifier: string,
    syncVersion: number,
    startMs: number,
    endMs: number,
  ): Promise<void>;
  /** A null `syncIdentifier` deletes all of the app's samples of `symptom`. */
  deleteSamples(symptom: string, syncIdentifier: ?string): Promise<void>;
}

export const NativeHealthIOS: ?Spec =
  TurboModuleRegistry.get<Spec>('NativeHealthIOS');
