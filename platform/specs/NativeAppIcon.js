// @flow
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** An icon name is an iOS icon set or an Android activity alias. Null is the primary icon. */
export interface Spec extends TurboModule {
  getIconName(): Promise<?string>;
  setIconName(iconName: ?string): Promise<void>;
}

export const NativeAppIcon: Spec =
  TurboModuleRegistry.getEnforcing<Spec>('NativeAppIcon');
