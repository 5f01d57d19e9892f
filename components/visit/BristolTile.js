import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_TILE_COLOR, BristolDrawing } from '../art/BristolDrawing';

/** A Bristol drawing on its square, cream background. */
export const BristolTile = memo(({ type, size }) => (
  <View
    style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}
  >
    <BristolDrawing type={type} size={size * 0.88} />
  </View>
));

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRISTOL_TILE_COLOR,
  },
});
