import { getToiletName } from '../../services/toilets/toiletText';
import { ClusterPin, ToiletPin, UserPin } from './MapPins';

// Markers for `platform.MapView`. An `id` changes with the marker's appearance,
// because a native map keeps a snapshot of each `view`.

export const createToiletMarker = (toilet, isSelected, onPress) => ({
  id: `${toilet.id}:${isSelected}`,
  position: toilet,
  label: `${getToiletName(toilet)} pin${
    toilet.approximate ? ', approximate' : ''
  }. Opens directions`,
  zIndex: isSelected ? 2 : 1,
  view: (
    <ToiletPin isApproximate={toilet.approximate} isSelected={isSelected} />
  ),
  onPress: () => onPress(toilet),
});

export const createClusterMarker = (cluster, onPress) => ({
  id: `cluster:${cluster.id}:${cluster.toiletCount}`,
  position: cluster,
  label: `Group of ${cluster.toiletCount} toilets. Zooms in`,
  zIndex: 1,
  view: <ClusterPin toiletCount={cluster.toiletCount} />,
  onPress: () => onPress(cluster.expandedRegion),
});

export const createUserMarker = position => ({
  id: 'user',
  position,
  label: 'Your location',
  zIndex: 0,
  view: <UserPin />,
});
