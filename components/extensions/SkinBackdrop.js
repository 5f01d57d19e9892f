import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from '../common/Icon';

/** `left` and `top` are percentages. SkinBackground.swift has the same pattern. */
const MOTIFS = [
  { left: 2, top: 8, size: 16 },
  { left: 52, top: 68, size: 20 },
  { left: 66, top: 4, size: 14 },
  { left: 90, top: 72, size: 22 },
];

/** Fills its parent with the skin's gradient and pattern. */
export const SkinBackdrop = ({ skin }) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={`skin-${skin.id}`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={skin.startColor} />
          <Stop offset="1" stopColor={skin.endColor} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#skin-${skin.id})`} />
    </Svg>
    {MOTIFS.map(({ left, top, size }) => (
      <View
        key={left}
        style={[styles.motif, { left: `${left}%`, top: `${top}%` }]}
      >
        <Icon name={skin.iconName} size={size} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  motif: { position: 'absolute', opacity: 0.14 },
});
