import { ScenarioControl } from './ScenarioControl';
import { StorageControl } from './StorageControl';

/**
 * The sections of the control panel, in order. Each receives the app's
 * `platform` and `appWindow`, and is remounted when the app relaunches.
 */
export const CONTROLS = [ScenarioControl, StorageControl];
