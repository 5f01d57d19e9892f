import { requestToken, addToken } from './createAuthorizedClient';
import { createSocialApi } from './createSocialApi';

/** Signs in once as `identity`, without the keychain, and returns its API. */
export const createIdentityApi = async (http, identity) => {
  const token = await requestToken(http, identity);
  return createSocialApi(
    async config => (await http.request(addToken(token, config))).data,
  );
};
