import { createRoot } from 'react-dom/client';
import { CompanionFigure } from '../../components/art/companions/Companion';
import { DEFAULT_COMPANION_ID } from '../../constants/companions';
import { colors } from '../../theme';

/** Centre of the standing figure, in its own viewBox. */
const FIGURE_CENTRE = { x: 106, y: 120 };

// Maps brightness to alpha, which cuts the outline and the face out of the body.
const MONOCHROME_MATRIX = '0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 2 2 0 -2.2';

/** `extent` is the side of the square that is drawn, in figure units. */
const IconImage = ({
  companionId = DEFAULT_COMPANION_ID,
  mood = 'idle',
  centre = FIGURE_CENTRE,
  extent,
  backdrop,
  hasShadow,
  isMonochrome,
}) => {
  const x = centre.x - extent / 2;
  const y = centre.y - extent / 2;
  return (
    <svg display="block" viewBox={`${x} ${y} ${extent} ${extent}`}>
      <filter id="monochrome" colorInterpolationFilters="sRGB">
        <feColorMatrix values={MONOCHROME_MATRIX} />
      </filter>
      {backdrop && (
        <rect
          x={x}
          y={y}
          width={extent}
          height={extent}
          rx={backdrop === 'circle' ? extent / 2 : 0}
          fill={colors.primary}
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
