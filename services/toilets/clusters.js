import Supercluster from 'supercluster';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 42;
// Wider than the "Approximate" label of a pin, so that labels do not overlap.
const LABELLED_CLUSTER_RADIUS = 76;
const MAX_CLUSTER_ZOOM = 17;
const WORLD_BOUNDS = [-180, -90, 180, 90];

const getZoom = (region, mapWidth) =>
  Math.log2((360 * mapWidth) / (TILE_SIZE * region.lonSpan));

export const createClusterIndex = toilets =>
  new Supercluster({
    extent: TILE_SIZE,
    radius: toilets.some(toilet => toilet.approximate)
      ? LABELLED_CLUSTER_RADIUS
      : CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    toilets.map(toilet => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [toilet.lon, toilet.lat] },
      properties: { toilet },
    })),
  );

/**
 * Returns `{toilet}` for each single pin and `{cluster}` for each group. A
 * cluster's `expandedRegion` is the region in which it splits.
 */
export const getPins = (clusterIndex, region, mapWidth) => {
  const zoom = getZoom(region, mapWidth);
  return clusterIndex
    .getClusters(WORLD_BOUNDS, Math.round(zoom))
    .map(({ properties, geometry }) => {
      if (!properties.cluster) {
        return { toilet: properties.toilet };
      }
      const { cluster_id: id, point_count: toiletCount } = properties;
      const [lon, lat] = geometry.coordinates;
      const expansionZoom = clusterIndex.getClusterExpansionZoom(id);
      const scale = 2 ** (zoom - expansionZoom);
      const expandedRegion = {
        lat,
        lon,
        latSpan: region.latSpan * scale,
        lonSpan: region.lonSpan * scale,
      };
      return { cluster: { id, lat, lon, toiletCount, expandedRegion } };
    });
};
