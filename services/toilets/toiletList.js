import { getDistance } from './geometry';

/** A toilet matches a filter only where the attribute is known. */
export const TOILET_FILTERS = {
  accessible: { title: 'Accessible', matches: toilet => toilet.accessible },
  free: { title: 'Free', matches: toilet => toilet.fee === false },
};

/** Returns the matching toilets with their `distance` from `origin`, nearest first. */
export const listToilets = (toilets, origin, filterNames) =>
  toilets
    .filter(toilet =>
      filterNames.every(name => TOILET_FILTERS[name].matches(toilet)),
    )
    .map(toilet => ({ ...toilet, distance: getDistance(origin, toilet) }))
    .sort((first, second) => first.distance - second.distance);
