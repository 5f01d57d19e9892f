import Clipboard from '@react-native-clipboard/clipboard';
import { createHttpClient } from '../../repositories/api/createHttpClient';
import { appState } from '../appState';
import { createNetwork } from './createNetwork';
import { createPollingPush } from './createPollingPush';

export const createSocialAdapters = ({ apiUrl }) => {
  const network = createNetwork();
  return {
    clipboard: { copyText: async text => Clipboard.setString(text) },
    http: createHttpClient({ apiUrl, requiresHttps: !__DEV__ }),
    network,
    push: createPollingPush({ appState, network }),
  };
};
