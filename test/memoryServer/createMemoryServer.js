import { Refusal } from './Refusal';
import { toiletRoutes } from './toiletRoutes';

const ROUTES = { ...toiletRoutes };

/** The API's routes over in-memory tables. */
export const createMemoryServer = () => {
  const tables = { places: [] };

  const runRoute = request => {
    const route = ROUTES[`${request.method} ${request.path}`];
    if (!route) {
      throw new Refusal(404, 'not_found', 'There is no such route.');
    }
    const query = route.querySchema.safeParse(request.query);
    if (!query.success) {
      throw new Refusal(422, 'invalid_request', 'The request is not valid.');
    }
    return { status: 200, body: route.handle({ tables, query: query.data }) };
  };

  return {
    handleRequest: request => {
      try {
        return runRoute(request);
      } catch (error) {
        const { status, code, message } = error;
        return { status, body: { code, message } };
      }
    },
    /** Sets the dataset of `GET /toilets`. */
    setPlaces: places => {
      tables.places = places;
    },
  };
};
