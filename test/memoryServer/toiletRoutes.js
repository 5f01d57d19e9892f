import { z } from 'zod';
import { getDistance } from '../../services/toilets/geometry';

export const toiletRoutes = {
  'GET /toilets': {
    isPublic: true,
    querySchema: z.object({
      lat: z.coerce.number().min(-90).max(90),
      lon: z.coerce.number().min(-180).max(180),
      radius: z.coerce.number().min(1).max(50000).default(2000),
      limit: z.coerce.number().int().min(1).max(200).default(100),
    }),
    handle: ({ tables, query }) =>
      tables.places
        .map(place => ({ place, distance: getDistance(query, place) }))
        .filter(({ distance }) => distance <= query.radius)
        .sort((first, second) => first.distance - second.distance)
        .slice(0, query.limit)
        .map(({ place }) => place),
  },
};
