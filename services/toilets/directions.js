import { getToiletName } from './toiletText';

// Parentheses delimit the label of a geo: URL, and encodeURIComponent keeps them.
const encodeLabel = text =>
  encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** Returns the URL that opens `toilet` in the maps app of `operatingSystem`. */
export const getDirectionsUrl = (toilet, operatingSystem) => {
  const coordinates = `${toilet.lat.toFixed(6)},${toilet.lon.toFixed(6)}`;
  const label = encodeLabel(getToiletName(toilet));
  return operatingSystem === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`;
};
