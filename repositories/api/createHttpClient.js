import axios from 'axios';
import { MS_PER_SECOND } from '../../utils/dates';
import { API_ERROR_CODES, ApiError, toApiError } from './apiErrors';

export const REQUEST_TIMEOUT_MS = 15 * MS_PER_SECOND;

const isUsableUrl = (apiUrl, requiresHttps) =>
  (requiresHttps ? /^https:\/\/[^/\s]/i : /^https?:\/\/[^/\s]/i).test(apiUrl);

const rejectAsNotConfigured = async () => {
  throw new ApiError({ code: API_ERROR_CODES.notConfigured });
};

/**
 * Returns an axios instance that adds no credentials and rejects only with an
 * ApiError. Without a usable `apiUrl`, `isConfigured` is false and it sends
 * nothing. `adapter` replaces the transport.
 */
export const createHttpClient = ({ apiUrl, requiresHttps, adapter }) => {
  const isConfigured = isUsableUrl(apiUrl, requiresHttps);
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: isConfigured ? adapter : rejectAsNotConfigured,
  });
  client.interceptors.response.use(undefined, error => {
    throw toApiError(error);
  });
  return Object.assign(client, { isConfigured });
};
