import { createHttpClient } from '../../repositories/api/createHttpClient';
import { createConfig } from '../createConfig';
import { createNetwork } from './createNetwork';

export const createSocialAdapters = () => ({
  http: createHttpClient({
    apiUrl: createConfig().apiUrl,
    requiresHttps: !__DEV__,
  }),
  network: createNetwork(),
});
