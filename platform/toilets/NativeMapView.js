import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const ANIMATION_DURATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const toNativeRegion = region => ({
  ...toCoordinate(region),
  latitudeDelta: region.latSpan,
  longitudeDelta: region.lonSpan,
});

const fromNativeRegion = ({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) => ({
  lat: latitude,
  lon: longitude,
  latSpan: latitudeDelta,
  // Google Maps reports east minus west, which is negative across the antimeridian.
  lonSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
});

/**
 * Moves to each new `targetRegion`, and calls `onRegionChange` when the map
 * comes to rest. A marker is `{id, position, label, zIndex, view, onPress?}`.
 */
export const NativeMapView = ({
  targetRegion,
  isAnimated,
  markers,
  onRegionChange,
}) => {
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => toNativeRegion(targetRegion));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateToRegion(
        toNativeRegion(targetRegion),
        isAnimated ? ANIMATION_DURATION_MS : 0,
      );
    }
  }, [isAnimated, isReady, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region =>
        onRegionChange(fromNativeRegion(region))
      }
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, position, label, zIndex, view, onPress }) => (
        <Marker
          key={id}
          coordinate={toCoordinate(position)}
          anchor={CENTER_ANCHOR}
          zIndex={zIndex}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {view}
        </Marker>
      ))}
    </MapView>
  );
};
