import { createFakeCloudKit } from '../../../test/fakes/sync/createFakeCloudKit';
import { createFakeCloudServer } from '../../../test/fakes/sync/createFakeCloudServer';

const STORAGE_KEY = 'cloudKit';

/** The fake iCloud, kept across reloads while it fits in `localStorage`. */
export const createSyncStandIns = () => {
  const server = createFakeCloudServer({
    initialState: JSON.parse(localStorage.getItem(STORAGE_KEY)),
  });
  let timerId;
  const saveState = () => {
    try {
      localStorage.setItem(STORAGE_KEY, JSON.stringify(server.exportState()));
    } catch {
      localStorage.removeItem(STORAGE_KEY);
    }
  };
  const onWrite = () => {
    clearTimeout(timerId);
    timerId = setTimeout(saveState);
  };
  return { cloudKit: createFakeCloudKit({ server, onWrite }) };
};
