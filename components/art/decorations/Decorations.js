import { memo } from 'react';
import { Outlined } from '../shapes';
import { DECORATION_DESIGNS } from './designs';

/** The SVG group of the decorations in `decorationIds`; unknown ids are ignored. */
export const Decorations = memo(({ decorationIds, wallTop, ceilingY }) => (
  <Outlined width={2}>
    {Object.entries(DECORATION_DESIGNS)
      .filter(([id]) => decorationIds.includes(id))
      .map(([id, { InRoom }]) => (
        <InRoom key={id} wallTop={wallTop} ceilingY={ceilingY} />
      ))}
  </Outlined>
));
