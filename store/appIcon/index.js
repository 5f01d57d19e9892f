import { registerAppIconListeners } from './appIconListeners';

export const appIconFeature = { registerListeners: registerAppIconListeners };
