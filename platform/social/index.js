import Clipboard from '@react-native-clipboard/clipboard';
import { createHttpClient } from '../../repositories/api/createHttpClient';
import { appState } from '../appState';
import { createConfig } from '../createConfig';
import { createNetwork } from './createNetwork';
import { createPollingPush } from './createPollingPush';

export const createSocialAdapters = () => {
  const network = createNetwork();
  return {
    clipboard: { copyText: async text => Clipboard.setString(text) },
    http: createHttpClient({
      apiUrl: createConfig().apiUrl,
      requiresHttps: !__DEV__,
    }),
    network,
    push: createPollingPush({ appState, network }),
  };
};
