import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

/** Renders every marker. Fire `regionChange` on it to simulate a pan or a zoom. */
export const FakeMapView = ({ targetRegion, markers, onRegionChange }) => {
  useEffect(() => {
    onRegionChange(targetRegion);
  }, [onRegionChange, targetRegion]);

  return (
    <View testID="map" onRegionChange={onRegionChange}>
      {markers.map(({ id, label, view, onPress }) => (
        <Pressable key={id} aria-label={label} onPress={onPress}>
          {view}
        </Pressable>
      ))}
    </View>
  );
};
