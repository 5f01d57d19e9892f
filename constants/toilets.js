/** Search radii in metres, from the default to the server's limit. */
export const SEARCH_RADII = [2000, 10000, 50000];
export const DEFAULT_SEARCH_RADIUS = SEARCH_RADII[0];
export const MAX_SEARCH_RADIUS = SEARCH_RADII[SEARCH_RADII.length - 1];

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** Where the map opens when there is neither a position nor a cached search. */
export const TIME_ZONE_CENTERS = {
  'Africa/Johannesburg': { lat: -26.204, lon: 28.047 },
  'America/Chicago': { lat: 41.882, lon: -87.628 },
  'America/Denver': { lat: 39.749, lon: -104.996 },
  'America/Los_Angeles': { lat: 34.052, lon: -118.244 },
  'America/Mexico_City': { lat: 19.433, lon: -99.133 },
  'America/New_York': { lat: 40.754, lon: -73.984 },
  'America/Sao_Paulo': { lat: -23.55, lon: -46.634 },
  'America/Toronto': { lat: 43.651, lon: -79.383 },
  'Asia/Hong_Kong': { lat: 22.294, lon: 114.172 },
  'Asia/Kolkata': { lat: 28.632, lon: 77.219 },
  'Asia/Seoul': { lat: 37.566, lon: 126.978 },
  'Asia/Shanghai': { lat: 31.231, lon: 121.47 },
  'Asia/Singapore': { lat: 1.29, lon: 103.852 },
  'Asia/Taipei': { lat: 25.046, lon: 121.517 },
  'Asia/Tokyo': { lat: 35.681, lon: 139.767 },
  'Australia/Sydney': { lat: -33.869, lon: 151.209 },
  'Europe/Berlin': { lat: 52.52, lon: 13.405 },
  'Europe/Istanbul': { lat: 41.012, lon: 28.976 },
  'Europe/London': { lat: 51.507, lon: -0.128 },
  'Europe/Madrid': { lat: 40.417, lon: -3.704 },
  'Europe/Paris': { lat: 48.857, lon: 2.352 },
  'Europe/Rome': { lat: 41.897, lon: 12.483 },
  'Pacific/Auckland': { lat: -36.849, lon: 174.765 },
};
