import { Translated } from '../shapes';
import { MAX_WALL_TOP } from './sceneLayout';

const SHELF_MAX_WALL_TOP = 76;

/** Windows and other fixtures grow with the height of the wall. */
export const getWindowScale = wallTop =>
  Math.min(1.22, 0.78 + (MAX_WALL_TOP - wallTop) / 240);

/** The upper left of the wall. Its children fit in x 0 to 90, y 0 to 100. */
export const WindowSlot = ({ wallTop, children }) => (
  <Translated x={22} y={wallTop} scale={getWindowScale(wallTop)}>
    {children}
  </Translated>
);

/**
 * The wall above the toilet, drawn only where it fits below the wall slot.
 * Its children fit in x -42 to 42, y -34 to 24.
 */
export const ShelfSlot = ({ wallTop, children }) =>
  wallTop <= SHELF_MAX_WALL_TOP ? (
    <Translated x={292} y={190}>
      {children}
    </Translated>
  ) : null;
