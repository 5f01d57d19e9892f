import axios, { AxiosError } from 'axios';
import { createPollingPush } from '../../../platform/social/createPollingPush';
import { createHttpClient } from '../../../repositories/api/createHttpClient';
import { socialCacheRecord } from '../../../repositories/social/socialRecords';
import { createDemoFriend } from '../../social/createDemoFriend';
import { createFakePush } from '../../social/createFakePush';
import { appState } from './appState';
import { keyValueStore } from './keyValueStore';

/** Talks to the local API. Offline follows the browser and `network.setOnline`. */
export const createSocialStandIns = ({ network }, apiUrl) => {
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));

  const sendRequest = axios.getAdapter('xhr');
  const adapter = async config => {
    if (!network.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
  const push = createFakePush(createPollingPush({ appState, network }));

  return {
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    demoFriend: createDemoFriend({
      http: createHttpClient({ apiUrl }),
      keyValueStore,
      push,
      getUserProfile: () => socialCacheRecord.read(keyValueStore).profile,
    }),
    http: createHttpClient({ apiUrl, adapter }),
    push,
  };
};
