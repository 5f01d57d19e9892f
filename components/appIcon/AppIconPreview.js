import { Platform, StyleSheet } from 'react-native';
import { Canvas } from '../art/Canvas';
import { CompanionFigure } from '../art/companions/CompanionFigure';
import { getIconFrame, ICON_EXTENT } from './iconGeometry';

/** Draws `icon` in the shape that the phone's home screen gives it. */
export const AppIconPreview = ({ icon, size }) => {
  const isRound = Platform.OS === 'android';
  const { x, y, side } = getIconFrame(icon, ICON_EXTENT);
  const shape = {
    borderRadius: size * (isRound ? 0.5 : 0.225),
    backgroundColor: icon.background,
  };
  return (
    <Canvas
      width={size}
      viewBox={`${x} ${y} ${side} ${side}`}
      style={[styles.mask, shape]}
    >
      <CompanionFigure companionId={icon.companionId} mood="idle" hasShadow />
    </Canvas>
  );
};

const styles = StyleSheet.create({ mask: { overflow: 'hidden' } });
