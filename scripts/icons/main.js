import { createRoot } from 'react-dom/client';
import { getIconFrame } from '../../components/appIcon/iconGeometry';
import { CompanionFigure } from '../../components/art/companions/Companion';
import { getAppIcon } from '../../constants/appIcons';

// Maps brightness to alpha, which cuts the outline and the face out of the body.
const MONOCHROME_MATRIX = '0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 2 2 0 -2.2';

/** `extent` is the side of the square that is drawn, in figure units. */
const IconImage = ({
  icon = getAppIcon(),
  companionId = icon.companionId,
  mood = 'idle',
  centre,
  extent,
  backdrop,
  hasShadow,
  isMonochrome,
}) => {
  const { x, y, side } = getIconFrame(icon, extent, centre);
  return (
    <svg display="block" viewBox={`${x} ${y} ${side} ${side}`}>
      <filter id="monochrome" colorInterpolationFilters="sRGB">
        <feColorMatrix values={MONOCHROME_MATRIX} />
      </filter>
      {backdrop && (
        <rect
          x={x}
          y={y}
          width={side}
          height={side}
          rx={backdrop === 'circle' ? side / 2 : 0}
          fill={icon.background}
        />
      )}
      <g filter={isMonochrome ? 'url(#monochrome)' : undefined}>
        <CompanionFigure
          companionId={companionId}
          mood={mood}
          hasShadow={hasShadow}
        />
      </g>
    </svg>
  );
};

const query = new URLSearchParams(window.location.search);

createRoot(document.getElementById('root')).render(
  <IconImage {...JSON.parse(query.get('props'))} />,
);
