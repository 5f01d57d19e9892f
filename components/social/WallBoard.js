import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useSelector } from 'react-redux';
import {
  selectNoteCount,
  selectUnreadNoteIds,
} from '../../store/social/socialSelectors';
import { formatCount } from '../../utils/format';
import { Line } from '../art/shapes';
import { Touchable } from '../common/Touchable';
import { cork, PAPERS } from './socialPalette';
import { UnreadBadge } from './UnreadBadge';

const NOTE_TRANSFORMS = [
  'translate(30 34) rotate(-8)',
  'translate(68 39) rotate(7)',
  'translate(47 51) rotate(-2)',
];

const FLECKS_PATH =
  'M16 20h1M24 62h1M41 16h1M58 18h1M84 58h1M72 64h1M15 48h1M50 33h1M83 22h1M36 55h1';

/** The cork board in the room. It shows up to three notes, and opens the wall. */
export const WallBoard = () => {
  const navigation = useNavigation();
  const noteCount = useSelector(selectNoteCount);
  const unreadCount = useSelector(selectUnreadNoteIds).length;

  return (
    <Touchable
      label={
        unreadCount > 0
          ? `Your wall, ${formatCount(unreadCount, 'unread note')}`
          : 'Your wall'
      }
      onPress={() => navigation.navigate('Wall')}
      style={styles.board}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 78">
          <Rect x={3} y={7} width={96} height={70} rx={8} opacity={0.14} />
          <Rect
            x={3.5}
            y={5.5}
            width={92}
            height={66}
            rx={6}
            fill={cork.surface}
            stroke={cork.frame}
            strokeWidth={5}
          />
          <Line d={FLECKS_PATH} color={cork.darkFleck} width={1.8} />
          {NOTE_TRANSFORMS.map((transform, index) => {
            const hasNote = index < noteCount;
            return (
              <G key={transform} transform={transform}>
                {hasNote && (
                  <G>
                    <Rect
                      x={-13}
                      y={-12}
                      width={28}
                      height={28}
                      opacity={0.15}
                    />
                    <Rect
                      x={-14}
                      y={-14}
                      width={28}
                      height={28}
                      rx={1.5}
                      fill={PAPERS[index].fill}
                    />
                    <Line
                      d="M-8-1H8M-8 5H3"
                      color={cork.frameShade}
                      width={1.6}
                    />
                  </G>
                )}
                <Circle cy={-10} r={2.6} fill={PAPERS[index].pin} />
              </G>
            );
          })}
        </Svg>
      </View>
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
