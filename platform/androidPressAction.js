/**
 * Notifee's action for opening the app. It names the activity because 'default'
 * resolves to the launcher entry, an app icon alias that can later be disabled.
 */
export const OPEN_APP_PRESS_ACTION = {
  id: 'default',
  launchActivity: 'app.twoply.MainActivity',
};
