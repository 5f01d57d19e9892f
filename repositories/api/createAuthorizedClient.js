import { jwtDecode } from 'jwt-decode';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/dates';
import { logError } from '../../utils/errors';
import {
  loadIdentity,
  readToken,
  writeToken,
} from '../social/identityRepository';
import { API_ERROR_CODES, ApiError } from './apiErrors';

const RENEWAL_MARGIN_MS = 2 * MS_PER_MINUTE;

const isTokenFresh = token => {
  try {
    return (
      jwtDecode(token).exp * MS_PER_SECOND > Date.now() + RENEWAL_MARGIN_MS
    );
  } catch {
    return false;
  }
};

// A refused sign-in says nothing about the request that needed it, so the
// result is not a refusal.
const toSignInError = ({ code, message, status }) =>
  new ApiError({ code, message, status });

/** Exchanges `identity` for a token. The first exchange registers it. */
export const requestToken = async (http, identity, signal) =>
  (await http.post('/auth/token', identity, { signal })).data.token;

export const addToken = (token, config) => ({
  ...config,
  headers: { Authorization: `Bearer ${token}` },
});

/**
 * Returns `sendRequest(axiosConfig)`, which signs in when it has to and resolves
 * with the response body. After `signal` aborts, every call rejects.
 */
export const createAuthorizedClient = ({ http, secureStore }, signal) => {
  let token = null;
  let activeRenewal = null;

  const obtainToken = async () => {
    const storedToken = token ? null : await readToken(secureStore);
    if (isTokenFresh(storedToken)) {
      token = storedToken;
      return;
    }
    token = await requestToken(http, await loadIdentity(secureStore), signal);
    // A token that was not stored costs only a renewal at the next launch.
    await writeToken(secureStore, token).catch(error =>
      logError('Storing the token', error),
    );
  };

  /** Concurrent callers share one renewal. */
  const renewToken = () => {
    activeRenewal ??= obtainToken().finally(() => {
      activeRenewal = null;
    });
    return activeRenewal.catch(error => {
      throw error.isRefusal ? toSignInError(error) : error;
    });
  };

  const sendWithToken = async config =>
    (await http.request(addToken(token, { ...config, signal }))).data;

  return async config => {
    if (signal.aborted) {
      throw new ApiError({ code: API_ERROR_CODES.unreachable });
    }
    if (!http.isConfigured) {
      throw new ApiError({ code: API_ERROR_CODES.notConfigured });
    }
    if (!isTokenFresh(token)) {
      await renewToken();
    }
    const sentToken = token;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    if (token === sentToken) {
      await renewToken();
    }
    return sendWithToken(config).catch(error => {
      throw error.status === 401 ? toSignInError(error) : error;
    });
  };
};
