import { createDraftFields } from '../../services/visit/visitDraft';
import { updateVisit } from '../../services/visit/visitService';
import { syncRecords } from '../../services/sync/syncService';
import { createFakeCloudKit } from '../fakes/sync/createFakeCloudKit';
import { createFakeCloudServer } from '../fakes/sync/createFakeCloudServer';
import { createTestPlatform } from './createTestPlatform';

/** Syncs each device in turn. */
export const syncDevices = async (...devices) => {
  for (const device of devices) {
    await syncRecords(device);
  }
};

/** Returns two platforms with sync on, linked to one iCloud copy on `server`. */
export const createLinkedDevices = async serverOptions => {
  const server = createFakeCloudServer(serverOptions);
  const createDevice = () =>
    createTestPlatform({
      cloudKit: createFakeCloudKit({ server }),
      settings: { syncOn: true },
    });
  const first = await createDevice();
  const second = await createDevice();
  await syncDevices(first, second);
  return { server, first, second };
};

export const editVisit = (platform, visit, changes) =>
  updateVisit(platform, {
    visitId: visit.id,
    fields: { ...createDraftFields(visit, visit.kind), ...visit, ...changes },
  });
