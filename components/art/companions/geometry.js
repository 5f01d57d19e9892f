/**
 * Every companion is drawn in a 200 x 200 viewBox. The body spans x 50 to 150,
 * its top face is centred on (100, 70), and the feet stand on y 186. The space
 * above y 52 is for ears and hats.
 */
export const FIGURE_SIZE = 200;
export const FIGURE_VIEW_BOX = `0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}`;
export const FIGURE_FLOOR_Y = 186;

/** The pivot for squash and stretch, as a `transformOrigin` style. */
export const FIGURE_ORIGIN = '50% 93%';
