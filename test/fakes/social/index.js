import { createFakePush } from '../../../dev/social/createFakePush';
import { createMemoryServer } from '../../memoryServer/createMemoryServer';
import { createFakeHttp } from './createFakeHttp';
import { createFakeNetwork } from './createFakeNetwork';

const createFakeClipboard = () => {
  const copiedTexts = [];
  return {
    copiedTexts,
    copyText: async text => {
      copiedTexts.push(text);
    },
  };
};

/** Platforms that are given the same `server` can be friends. */
export const createSocialFakes = (server = createMemoryServer()) => {
  const network = createFakeNetwork();
  return {
    clipboard: createFakeClipboard(),
    http: createFakeHttp({ server, network }),
    network,
    push: createFakePush(),
  };
};
