import { memo } from 'react';
import { Canvas } from '../Canvas';
import { Outlined } from '../shapes';
import { DECORATION_DESIGNS } from './designs';

/** One decoration on a transparent square. Its outline needs a light or mid-tone tile. */
export const DecorationThumbnail = memo(({ decorationId, size }) => {
  const design = DECORATION_DESIGNS[decorationId];
  return design ? (
    <Canvas width={size} viewBox={design.viewBox}>
      <Outlined width={2}>
        <design.Thumbnail />
      </Outlined>
    </Canvas>
  ) : null;
});
