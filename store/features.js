import { appIconFeature } from './appIcon';
import { backupFeature } from './backup';
import { extensionsFeature } from './extensions';
import { healthFeature } from './health';
import { membershipFeature } from './membership';
import { remindersFeature } from './reminders';
import { securityFeature } from './security';
import { settingsCopyFeature } from './settingsCopy';
import { shopFeature } from './shop';
import { socialFeature } from './social';
import { syncFeature } from './sync';
import { toiletsFeature } from './toilets';
import { visitFeature } from './visit';

/**
 * Each feature's part in the store. Every property is optional:
 * - `slices`: its slices.
 * - `middleware`: an array of Redux middleware.
 * - `registerListeners(startListening)`: adds its listeners.
 * - `loadState`: a thunk creator that reads stored state before the first screen.
 *   It must not use the network. If it throws, the recovery screen is shown.
 * - `loadOptionalState`: the same, but the launch continues if it throws.
 * - `reset`: `{deleteData, dataName}` for data outside the app's own storage.
 *   "Delete all data" awaits the thunk creator `deleteData` before the wipe, and
 *   shows `dataName` to the user if it fails. The steps run in any order.
 */
export const FEATURES = [
  settingsCopyFeature,
  visitFeature,
  membershipFeature,
  shopFeature,
  remindersFeature,
  securityFeature,
  toiletsFeature,
  backupFeature,
  socialFeature,
  syncFeature,
  extensionsFeature,
  healthFeature,
  appIconFeature,
];
