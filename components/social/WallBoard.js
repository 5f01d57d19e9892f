import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useSelector } from 'react-redux';
import {
  selectNoteCount,
  selectUnreadNoteIds,
} from '../../store/social/socialSelectors';
import { colors } from '../../theme';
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

const POSTCARD = { fill: colors.lightSurface, pin: PAPERS[0].pin };

const FLECKS_PATH =
  'M16 20h1M24 62h1M41 16h1M58 18h1M84 58h1M72 64h1M15 48h1M50 33h1M83 22h1M36 55h1';

const PinnedPaper = ({ transform, paper, children }) => (
  <G transform={transform}>
    <Rect x={-13} y={-12} width={28} height={28} opacity={0.15} />
    <Rect x={-14} y={-14} width={28} height={28} rx={1.5} fill={paper.fill} />
    {children}
    <Circle cy={-11} r={2.6} fill={paper.pin} />
  </G>
);

/** A postcard and a drawing, which cannot be mistaken for written notes. */
const EmptyBoardArt = () => (
  <G>
    <PinnedPaper
      transform="translate(34 37) rotate(-7) scale(1.2)"
      paper={POSTCARD}
    >
      <Rect x={-11} y={-8} width={22} height={18} fill={PAPERS[3].fill} />
      <Circle cx={5} cy={-2.5} r={2.8} fill={PAPERS[3].pin} />
      <Path d="M-11 10V4Q-5-3 1 5Q6 1 11 5V10Z" fill={colors.accent} />
    </PinnedPaper>
    <PinnedPaper
      transform="translate(69 43) rotate(8) scale(0.9)"
      paper={PAPERS[1]}
    >
      <Path d="M0 10C-13 2-6-8 0-2C6-8 13 2 0 10Z" fill={PAPERS[0].pin} />
    </PinnedPaper>
  </G>
);

/** The cork board in the room. It shows up to three notes, and opens the wall. */
export const WallBoard = memo(() => {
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
          {noteCount === 0 && <EmptyBoardArt />}
          {NOTE_TRANSFORMS.slice(0, noteCount).map((transform, index) => (
            <PinnedPaper
              key={transform}
              transform={transform}
              paper={PAPERS[index]}
            >
              <Line d="M-8-1H8M-8 5H3" color={cork.frameShade} width={1.6} />
            </PinnedPaper>
          ))}
        </Svg>
      </View>
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  board: { flex: 1 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
