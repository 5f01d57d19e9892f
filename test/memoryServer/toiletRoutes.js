import { z } from 'zod';

const EARTH_RADIUS_METRES = 6371008.8;
const MAX_RADIUS_METRES = 50000;
const MAX_PLACE_COUNT = 200;

const toRadians = degrees => (degrees * Math.PI) / 180;

const getDistanceMetres = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

export const toiletRoutes = {
  'GET /toilets': {
    isPublic: true,
    querySchema: z.object({
      lat: z.coerce.number().min(-90).max(90),
      lon: z.coerce.number().min(-180).max(180),
      radius: z.coerce.number().positive().max(MAX_RADIUS_METRES),
    }),
    handle: ({ tables, query }) =>
      tables.places
        .map(place => ({ place, distance: getDistanceMetres(query, place) }))
        .filter(({ distance }) => distance <= query.radius)
        .sort((first, second) => first.distance - second.distance)
        .slice(0, MAX_PLACE_COUNT)
        .map(({ place }) => place),
  },
};
