import { AxiosError } from 'axios';
import { createHttpClient } from '../../../repositories/api/createHttpClient';

const createNetworkError = config =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

const toRequest = config => ({
  method: config.method.toUpperCase(),
  path: config.url,
  query: config.params ?? {},
  headers: config.headers.toJSON(),
  body: config.data ? JSON.parse(config.data) : undefined,
});

/** Rejects when `config.timeout` passes or `config.signal` aborts. */
const waitForDelay = (delayMs, config) =>
  new Promise((resolve, reject) => {
    const fail = () => reject(createNetworkError(config));
    config.signal?.addEventListener('abort', fail);
    setTimeout(
      delayMs < config.timeout ? resolve : fail,
      Math.min(delayMs, config.timeout),
    );
  });

/**
 * An HTTP client whose transport is `server.handleRequest`. It fails while
 * `network` is offline, and records each other request in `requests`.
 */
export const createFakeHttp = ({ server, network }) => {
  const requests = [];
  let getFault = () => null;

  const adapter = async config => {
    if (!network.isOnline()) {
      throw createNetworkError(config);
    }
    const request = toRequest(config);
    requests.push(request);
    const fault = getFault(request) || {};
    if (fault.requestDelayMs) {
      await waitForDelay(fault.requestDelayMs, config);
    }
    if (fault.dropsRequest) {
      throw createNetworkError(config);
    }
    const { status, body, headers } =
      fault.response ?? server.handleRequest(request);
    const data = JSON.stringify(body) ?? '';
    if (fault.responseDelayMs) {
      await waitForDelay(fault.responseDelayMs, config);
    }
    if (fault.dropsResponse) {
      throw createNetworkError(config);
    }
    const response = { status, data, headers: headers ?? {}, config };
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Status ${status}`, null, config, null, response);
    }
    return response;
  };

  const apiUrl = 'https://api.twoply.test';
  return Object.assign(createHttpClient({ apiUrl, adapter }), {
    server,
    /** Each is `{method, path, query, headers, body}`. */
    requests,
    /**
     * `selectFault(request)` returns nothing, or any of `{dropsRequest,
     * dropsResponse, requestDelayMs, responseDelayMs, response: {status, body}}`.
     */
    injectFaults: selectFault => {
      getFault = selectFault;
    },
    clearFaults: () => {
      getFault = () => null;
    },
  });
};
