// @flow
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Hides the app's content in the app switcher. */
  setCoverEnabled(isEnabled: boolean): void;
  /**
   * Whether the app has left the screen since the previous call. Android reports
   * 'background' under a permission dialog too; iOS does not, so returns true.
   */
  consumeWasHidden(): boolean;
}

export const NativeScreenPrivacy: Spec = TurboModuleRegistry.getEnforcing<Spec>(
  'NativeScreenPrivacy',
);
