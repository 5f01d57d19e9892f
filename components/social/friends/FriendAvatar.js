import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPANIONS } from '../../../constants/companions';
import { Companion } from '../../art/companions/Companion';
import { PAPERS, selectById } from '../socialPalette';

const COMPANION_IDS = Object.keys(COMPANIONS);

/** A companion on a coloured disc, both derived from `friendId`. */
export const FriendAvatar = memo(({ friendId, size = 52 }) => (
  <View
    style={[
      styles.disc,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        paddingTop: size * 0.02,
        backgroundColor: selectById(PAPERS, friendId).fill,
      },
    ]}
  >
    <Companion
      companionId={selectById(COMPANION_IDS, friendId)}
      size={size * 1.15}
    />
  </View>
));

const styles = StyleSheet.create({
  disc: { alignItems: 'center', overflow: 'hidden' },
});
