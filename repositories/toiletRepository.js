import { z } from 'zod';
import { defineRecord } from './keyValueRecord';

const toiletListSchema = z.array(
  z.object({
    id: z.string(),
    lat: z.number(),
    lon: z.number(),
    name: z.string().nullish(),
    accessible: z.boolean().nullish(),
    fee: z.boolean().nullish(),
    openingHours: z.string().nullish(),
    approximate: z.boolean().optional(),
  }),
);

/** The last search result: `{area, toilets, fetchedAt}`. */
export const toiletCacheRecord = defineRecord('toilets.lastResult', null);

/**
 * Sends no token, so the server cannot link `area` to a profile. Rejects if the
 * response is not a toilet list, such as a Wi-Fi sign-in page.
 */
export const fetchToilets = async (http, { lat, lon, radius }) => {
  const { data } = await http.get('/toilets', {
    params: { lat, lon, radius },
  });
  return toiletListSchema.parse(data);
};
