import { friendRoutes } from './friendRoutes';
import { giftRoutes } from './giftRoutes';
import { noteRoutes } from './noteRoutes';
import { profileRoutes } from './profileRoutes';
import { Refusal, refuseUnless } from './refusals';
import { toiletRoutes } from './toiletRoutes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const ROUTES = {
  ...profileRoutes,
  ...friendRoutes,
  ...giftRoutes,
  ...noteRoutes,
  ...toiletRoutes,
  'GET /health': { isPublic: true, handle: () => ({ status: 'ok' }) },
};

const parseWith = (schema, value) => {
  const result = schema?.safeParse(value);
  refuseUnless(!schema || result.success, 'invalid_request');
  return result?.data;
};

const authenticateCaller = (tables, headers) => {
  const token = headers.Authorization?.replace('Bearer ', '');
  const { profile, expiresAt } = tables.tokens.get(token) ?? {};
  refuseUnless(
    expiresAt > Date.now() &&
      tables.profiles.get(profile.anonymousId) === profile,
    'invalid_token',
  );
  return profile;
};

const runRoute = (tables, { method, path, query, headers, body }) => {
  const route = ROUTES[`${method} ${path.replace(UUID_PATTERN, ':id')}`];
  refuseUnless(route, 'route_not_found');
  const result = route.handle({
    tables,
    caller: route.isPublic ? null : authenticateCaller(tables, headers),
    id: path.match(UUID_PATTERN)?.[0],
    query: parseWith(route.querySchema, query),
    body: parseWith(route.bodySchema, body),
  });
  return { status: result === undefined ? 204 : 200, body: result };
};

/**
 * The API's routes over in-memory `tables`. It has no rate limits and no bounds
 * on friends, notes or gifts; the contract suite keeps the rest in step.
 */
export const createMemoryServer = () => {
  const tables = {
    profiles: new Map(),
    tokens: new Map(),
    receipts: new Map(),
    gifts: [],
    notes: [],
    reports: [],
    places: [],
  };

  return {
    tables,
    handleRequest: request => {
      try {
        return runRoute(tables, request);
      } catch (error) {
        if (error instanceof Refusal) {
          return error.response;
        }
        throw error;
      }
    },
    /** Sets the dataset of `GET /toilets`. */
    setPlaces: places => {
      tables.places = places;
    },
  };
};
