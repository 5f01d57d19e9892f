// @flow
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** 0 for Sunday to 6 for Saturday. */
  getFirstWeekday(): number;
  /** Offset of the current system time zone at `timestampMs`; east is positive. */
  getUtcOffsetMinutes(timestampMs: number): number;
}

export const NativeSystemCalendar: Spec =
  TurboModuleRegistry.getEnforcing<Spec>('NativeSystemCalendar');
