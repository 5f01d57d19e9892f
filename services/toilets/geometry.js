// A position is `{lat, lon}` in degrees. An area adds a `radius` in metres.
// A region is a map viewport: a position with `latSpan` and `lonSpan`.

const EARTH_RADIUS = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS * RADIANS_PER_DEGREE;
const MAX_LAT_SPAN = 90;
const MAX_LON_SPAN = 180;

const getLonScale = lat => Math.cos(lat * RADIANS_PER_DEGREE);
const getHaversine = degrees =>
  Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

export const wrapLongitude = lon => lon - 360 * Math.round(lon / 360);

/** Returns the great-circle distance in metres. */
export const getDistance = (from, to) => {
  const haversine =
    getHaversine(to.lat - from.lat) +
    getLonScale(from.lat) *
      getLonScale(to.lat) *
      getHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** Rounds to three decimals, about 100 m. */
export const roundPosition = ({ lat, lon }) => ({
  lat: Number(lat.toFixed(3)),
  lon: Number(wrapLongitude(lon).toFixed(3)),
});

/** Returns the region that encloses `area`. */
export const toRegion = ({ lat, lon, radius }) => {
  const latSpan = Math.min((2 * radius) / METRES_PER_DEGREE, MAX_LAT_SPAN);
  const lonSpan = Math.min(latSpan / getLonScale(lat), MAX_LON_SPAN);
  return { lat, lon, latSpan, lonSpan };
};

/** Returns the area that reaches the corners of `region`. */
export const toArea = ({ lat, lon, latSpan, lonSpan }) => ({
  lat,
  lon,
  radius:
    (Math.hypot(latSpan, lonSpan * getLonScale(lat)) * METRES_PER_DEGREE) / 2,
});
