import { wrapLongitude } from '../../../../services/toilets/geometry';

// A camera is `{lat, lon, scale}`, with `scale` in pixels per degree of longitude.

const MIN_SCALE = 2;
const MAX_SCALE = 1000000;
const MAX_LAT = 85;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
const getLatScale = ({ lat, scale }) => scale / Math.cos((lat * Math.PI) / 180);

export const zoomCamera = (camera, factor) => ({
  ...camera,
  scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE),
});

export const panCamera = (camera, dx, dy) => ({
  ...camera,
  lat: clamp(camera.lat + dy / getLatScale(camera), -MAX_LAT, MAX_LAT),
  lon: wrapLongitude(camera.lon - dx / camera.scale),
});

export const fitCamera = ({ lat, lon, latSpan, lonSpan }, { width, height }) =>
  zoomCamera(
    { lat, lon, scale: 1 },
    Math.min(
      width / lonSpan,
      height / latSpan / getLatScale({ lat, scale: 1 }),
    ),
  );

export const getCameraRegion = (camera, { width, height }) => ({
  lat: camera.lat,
  lon: camera.lon,
  latSpan: height / getLatScale(camera),
  lonSpan: width / camera.scale,
});

/** Returns the offset of `position` from the centre of the map, in pixels. */
export const projectPosition = (camera, { lat, lon }) => ({
  x: wrapLongitude(lon - camera.lon) * camera.scale,
  y: (camera.lat - lat) * getLatScale(camera),
});

/** Returns the size and offset of a grid that moves and zooms with the camera. */
export const getGrid = camera => {
  const size = 160 * 2 ** (Math.log2(camera.scale) % 1);
  const mercatorLat =
    (Math.asinh(Math.tan((camera.lat * Math.PI) / 180)) * 180) / Math.PI;
  return {
    size,
    x: (-camera.lon * camera.scale) % size,
    y: (mercatorLat * camera.scale) % size,
  };
};
