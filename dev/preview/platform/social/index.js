import axios, { AxiosError } from 'axios';
import { createHttpClient } from '../../../../repositories/api/createHttpClient';

const API_URL = `http://127.0.0.1:${import.meta.env.API_PORT}`;

/** Talks to the local API. Offline follows the browser and `network.setOnline`. */
export const createSocialStandIns = ({ network }) => {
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
  return { http: createHttpClient({ apiUrl: API_URL, adapter }) };
};
