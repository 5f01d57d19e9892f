import { PRESENCE_COUNT_TIMEOUT_MS } from '../../constants/social';

/** The request carries no token, so it does not identify the user. */
export const fetchSittingCount = async http => {
  const { data } = await http.get('/presence/count', {
    timeout: PRESENCE_COUNT_TIMEOUT_MS,
  });
  return data.sittingCount;
};
