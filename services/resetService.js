/**
 * Deletes everything that the app stores on the phone. Each step is idempotent.
 * Settings go last, so that a failure leaves the remaining records locked.
 */
export const wipeStorage = async platform => {
  await platform.notifications.cancelAll();
  await platform.database.deleteDatabase();
  // After the database, which waits for an export that is being written.
  await platform.files.deleteTemporaryFiles();
  await platform.secureStore.clear();
  await platform.appLock.removeItem();
  platform.keyValueStore.clear();
};
