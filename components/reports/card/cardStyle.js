import { colors } from '../../../theme';
import { palette } from '../../art/palette';

/** The card's drawing units. */
export const CARD_SIZE = { width: 360, height: 450 };

/** The size of the shared PNG on every phone. */
export const CARD_PIXEL_SIZE = { width: 1080, height: 1350 };

/** The frame of the grid of days. */
export const GRID_FRAME = { x: 32, y: 252, width: 296, height: 150 };

export const CARD_COLORS = {
  backgroundTop: '#4F7452',
  backgroundBottom: '#26392A',
  halo: '#6B9470',
  tile: '#1D2C20',
  text: colors.textPrimary,
  softText: colors.textOnPrimary,
  figure: palette.yellow,
  paper: palette.paper,
  ink: colors.outline,
};

const DAY_LEVELS = [
  { fill: palette.paperShade, textColor: colors.textOnLightMuted },
  { fill: '#C9E3CB', textColor: colors.textOnLight },
  { fill: '#9CC7A2', textColor: colors.textOnLight },
  { fill: '#6FA27A', textColor: colors.textOnLight },
  { fill: colors.primary, textColor: colors.textPrimary },
];

/** Returns `localDate => {fill, textColor, opacity}`: darker for more visits, faint after today. */
export const createDayStyler = ({ days, today }) => {
  const countsByDate = new Map(
    days.map(day => [day.localDate, day.visitCount]),
  );
  const loggedCounts = [...countsByDate.values()].filter(count => count > 0);
  const minCount = Math.min(...loggedCounts);
  const countSpan = Math.max(...loggedCounts) - minCount;
  const getLevel = count =>
    1 +
    Math.round(
      (DAY_LEVELS.length - 2) *
        (countSpan ? (count - minCount) / countSpan : 0.5),
    );

  return localDate => {
    const count = countsByDate.get(localDate);
    return count > 0
      ? { ...DAY_LEVELS[getLevel(count)], opacity: 1 }
      : { ...DAY_LEVELS[0], opacity: localDate > today ? 0.4 : 1 };
  };
};
