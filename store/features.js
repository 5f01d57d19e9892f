import { appIconFeature } from './appIcon';
import { backupFeature } from './backup';
import { extensionsFeature } from './extensions';
import { healthFeature } from './health';
import { membershipFeature } from './membership';
import { remindersFeature } from './reminders';
import { securityFeature } from './security';
import { shopFeature } from './shop';
import { socialFeature } from './social';
import { syncFeature } from './sync';
import { toiletsFeature } from './toilets';
import { visitFeature } from './visit';

/**
 * Each feature's part in the store. Every property is optional:
 * - `slices`: slices and RTK Query APIs.
 * - `middleware`: an array of Redux middleware.
 * - `registerListeners(startListening)`: adds its listeners.
 * - `loadState`: a thunk creator that reads stored state before the first screen.
 *   It must not use the network. If it throws, the recovery screen is shown.
 * - `prepareReset`: a thunk creator that "Delete all data" awaits before it wipes
 *   storage.
 */
export const FEATURES = [
  visitFeature,
  membershipFeature,
  shopFeature,
  remindersFeature,
  securityFeature,
  toiletsFeature,
  backupFeature,
  socialFeature,
  // Its reset step changes a setting, which makes the extensions read storage.
  syncFeature,
  extensionsFeature,
  healthFeature,
  appIconFeature,
];
