import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { Companion } from '../art/companions/Companion';
import { DecorationThumbnail } from '../art/decorations/DecorationThumbnail';
import { RoomThumbnail } from '../art/rooms/RoomThumbnail';

const ART_HEIGHT = 108;
const DECORATION_SIZE = 84;

const TILE_COLORS = { companion: '#B9D3BC', decoration: '#EFE6D2' };

export const ItemArt = memo(({ itemId, type }) => (
  <View
    aria-hidden
    style={[styles.tile, { backgroundColor: TILE_COLORS[type] }]}
  >
    {type === 'companion' && (
      <Companion companionId={itemId} size={ART_HEIGHT} />
    )}
    {type === 'decoration' && (
      <DecorationThumbnail decorationId={itemId} size={DECORATION_SIZE} />
    )}
    {type === 'room' && <RoomThumbnail roomId={itemId} height={ART_HEIGHT} />}
  </View>
));

const styles = StyleSheet.create({
  tile: {
    height: ART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
  },
});
