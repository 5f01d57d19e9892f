import { BillingControl } from './BillingControl';
import { ExtensionsControl } from './ExtensionsControl';
import { HealthControl } from './HealthControl';
import { RemindersControl } from './RemindersControl';
import { ScenarioControl } from './ScenarioControl';
import { SecurityControl } from './SecurityControl';
import { SocialControl } from './SocialControl';
import { StorageControl } from './StorageControl';
import { SyncControl } from './SyncControl';
import { ToiletsControl } from './ToiletsControl';

/**
 * The sections of the control panel, in order. Each receives the app's
 * `platform` and `appWindow`, and is remounted when the app relaunches.
 */
export const CONTROLS = [
  ScenarioControl,
  SocialControl,
  ExtensionsControl,
  RemindersControl,
  BillingControl,
  ToiletsControl,
  SecurityControl,
  HealthControl,
  SyncControl,
  StorageControl,
];
