/** Side of the square that an icon shows, in figure units. */
export const ICON_EXTENT = 200;

const PRIMARY_FRAME = { centre: { x: 106, y: 120 }, scale: 1 };

/** The companions of the alternate icons are taller, with ears or a hat. */
const ALTERNATE_FRAME = { centre: { x: 102, y: 100 }, scale: 1.14 };

/** Returns the square that frames `icon`'s companion: `{x, y, side}`. */
export const getIconFrame = (icon, extent, centreOverride) => {
  const { centre, scale } = icon.nativeName ? ALTERNATE_FRAME : PRIMARY_FRAME;
  const { x, y } = centreOverride ?? centre;
  const side = extent * scale;
  return { x: x - side / 2, y: y - side / 2, side };
};
