import { createFakeCloudKit } from './createFakeCloudKit';

export const createSyncFakes = () => ({ cloudKit: createFakeCloudKit() });
