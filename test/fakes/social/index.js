import { createMemoryServer } from '../../memoryServer/createMemoryServer';
import { createFakeHttp } from './createFakeHttp';
import { createFakeNetwork } from './createFakeNetwork';

/** Platforms that are given the same `server` can be friends. */
export const createSocialFakes = (server = createMemoryServer()) => {
  const network = createFakeNetwork();
  return { network, http: createFakeHttp({ server, network }) };
};
