import { NativeCloudKitIOS } from '../specs/NativeCloudKitIOS';

/** `cloudKit` is null on Android. */
export const createSyncAdapters = () => ({
  cloudKit: NativeCloudKitIOS ?? null,
});
