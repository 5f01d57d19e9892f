import fc from 'fast-check';
import { getDirectionsUrl } from '../../../services/toilets/directions';
import { getDistance } from '../../../services/toilets/geometry';
import {
  getTimeZoneRegion,
  getWiderArea,
  toSearchArea,
} from '../../../services/toilets/searchAreas';
import {
  formatDistance,
  formatWalkingTime,
} from '../../../services/toilets/toiletText';

test.each([
  [2, '10 m', '10 ft'],
  [244, '240 m', '800 ft'],
  [996, '1 km', '0.6 mi'],
  [1260, '1.3 km', '0.8 mi'],
  [9560000, '9,560 km', '5,940 mi'],
])('formats %d metres as %s and %s', (metres, metric, imperial) => {
  expect([formatDistance(metres, true), formatDistance(metres, false)]).toEqual(
    [metric, imperial],
  );
});

test('gives no walking time beyond an hour', () => {
  expect([0, 3900, 4000].map(formatWalkingTime)).toEqual([
    '1 min walk',
    '60 min walk',
    null,
  ]);
});

test('measures the short way across the antimeridian', () => {
  expect(
    getDistance({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }),
  ).toBeCloseTo(222.4, 1);
});

test('any map area becomes a valid request within 80 m of its centre', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const areas = fc.record({
    lat: createRange(-90, 90),
    lon: createRange(-540, 540),
    radius: createRange(0, 2e7),
  });
  fc.assert(
    fc.property(areas, area => {
      const searchArea = toSearchArea(area);
      expect(`${searchArea.lat} ${searchArea.lon}`).not.toMatch(/\.\d{4}|e/);
      expect(Math.abs(searchArea.lon)).toBeLessThanOrEqual(180);
      expect(searchArea.radius).toBeLessThanOrEqual(50000);
      expect(getDistance(area, searchArea)).toBeLessThan(80);
    }),
    { seed: 1 },
  );
});

test('offers no wider area at the radius limit', () => {
  expect(getWiderArea({ lat: 0, lon: 0, radius: 50000 })).toBeNull();
});

test('an unlisted time zone opens the map near its longitude', () => {
  expect(getTimeZoneRegion('Australia/Brisbane', 600).lon).toBeCloseTo(151, 0);
});

test('a name cannot change the destination of a geo: URL', () => {
  const toilet = { lat: 1e-7, lon: -2, name: 'A)&q=9,9(B #1' };

  expect(getDirectionsUrl(toilet, 'android')).toBe(
    'geo:0.000000,-2.000000?q=0.000000,-2.000000(A%29%26q%3D9%2C9%28B%20%231)',
  );
});
