import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createClusterIndex, getPins } from '../../services/toilets/clusters';
import { isUnsearchedRegion } from '../../services/toilets/searchAreas';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../common/Button';
import {
  createClusterMarker,
  createToiletMarker,
  createUserMarker,
} from './createMarkers';

const WINDOW_HEIGHT_FRACTION = 0.36;
const NO_TOILETS = [];

/** `map` comes from `useMapRegion`. The selected toilet is never clustered. */
export const ToiletMap = ({
  map,
  toilets,
  selectedId,
  userPosition,
  search,
  onToiletPress,
}) => {
  const { MapView } = usePlatform();
  const { width, height } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const selectedToilet = toilets.find(toilet => toilet.id === selectedId);
  // The list shows a result first, and its pins follow.
  const pinnedToilets = useDeferredValue(toilets, NO_TOILETS);
  const clusterIndex = useMemo(
    () =>
      createClusterIndex(
        pinnedToilets.filter(toilet => toilet.id !== selectedId),
      ),
    [pinnedToilets, selectedId],
  );

  const markers = [
    ...getPins(clusterIndex, map.region, width - 2 * spacing.screen).map(
      ({ toilet, cluster }) =>
        toilet
          ? createToiletMarker(toilet, false, onToiletPress)
          : createClusterMarker(cluster, map.setTargetRegion),
    ),
    selectedToilet && createToiletMarker(selectedToilet, true, onToiletPress),
    userPosition && createUserMarker(userPosition),
  ].filter(Boolean);
  const canSearch =
    search.status !== 'loading' &&
    (search.area ? isUnsearchedRegion(map.region, search.area) : !userPosition);

  return (
    <View style={[styles.frame, { height: height * WINDOW_HEIGHT_FRACTION }]}>
      <MapView
        targetRegion={map.targetRegion}
        isAnimated={!isReducedMotion}
        markers={markers}
        onRegionChange={map.setRegion}
      />
      {canSearch && (
        <Button
          title="Search this area"
          icon="magnify"
          size="small"
          onPress={map.searchRegion}
          style={styles.searchButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: spacing.screen,
    marginTop: spacing.md,
    borderRadius: radii.scene,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  searchButton: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
