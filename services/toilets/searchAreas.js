import {
  DEFAULT_SEARCH_RADIUS,
  MAX_SEARCH_RADIUS,
  SEARCH_RADII,
  TIME_ZONE_CENTERS,
} from '../../constants/toilets';
import { getDistance, roundPosition, toArea, toRegion } from './geometry';

const FRAMED_TOILET_COUNT = 8;
const MIN_FRAME_RADIUS = 250;
const FRAME_MARGIN_FACTOR = 1.25;
const UNKNOWN_CITY_RADIUS = 1000000;
const MINUTES_PER_DEGREE = 4;
/** Larger than the error that `roundPosition` introduces. */
const MIN_PAN_DISTANCE = 120;

/** Returns the area to request: an imprecise centre and a permitted radius. */
export const toSearchArea = ({ radius = 0, ...position }) => ({
  ...roundPosition(position),
  radius: Math.round(
    Math.min(Math.max(radius, DEFAULT_SEARCH_RADIUS), MAX_SEARCH_RADIUS),
  ),
});

/** Returns the next wider area, or null at the limit. */
export const getWiderArea = area => {
  const radius = SEARCH_RADII.find(candidate => candidate > area.radius);
  return radius ? { ...area, radius } : null;
};

/** Whether `region` was panned or zoomed out enough to justify a new search. */
export const isUnsearchedRegion = (region, searchedArea) => {
  const visibleArea = toArea(region);
  return (
    getDistance(visibleArea, searchedArea) >
      Math.max(MIN_PAN_DISTANCE, visibleArea.radius / 4) ||
    Math.min(visibleArea.radius, MAX_SEARCH_RADIUS) > searchedArea.radius * 3
  );
};

/** Returns a region that shows the first toilets of a search result. */
export const getResultRegion = ({ area, toilets }) => {
  const distances = toilets
    .slice(0, FRAMED_TOILET_COUNT)
    .map(toilet => getDistance(area, toilet) * FRAME_MARGIN_FACTOR);
  return toRegion({
    ...area,
    radius: distances.length
      ? Math.max(MIN_FRAME_RADIUS, ...distances)
      : area.radius,
  });
};

/** Returns the time zone's city, or a wide view at the offset's longitude. */
export const getTimeZoneRegion = (timeZone, utcOffsetMinutes) => {
  const center = TIME_ZONE_CENTERS[timeZone];
  if (center) {
    return toRegion({ ...center, radius: DEFAULT_SEARCH_RADIUS });
  }
  const getLonDifference = ({ lon }) =>
    Math.abs(lon - utcOffsetMinutes / MINUTES_PER_DEGREE);
  const [nearestCenter] = Object.values(TIME_ZONE_CENTERS).sort(
    (first, second) => getLonDifference(first) - getLonDifference(second),
  );
  return toRegion({ ...nearestCenter, radius: UNKNOWN_CITY_RADIUS });
};

/** Whether `region` shows the nearest toilet of a result, at a useful scale. */
export const isResultVisible = ({ toilets }, region) => {
  const { radius } = toArea(region);
  return (
    toilets.length > 0 &&
    radius <= MAX_SEARCH_RADIUS &&
    getDistance(region, toilets[0]) <= radius / 2
  );
};
