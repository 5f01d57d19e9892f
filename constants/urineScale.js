import { colors } from '../theme';

/** `neutralLabel` replaces `label` while hydration tips are off. */
export const URINE_BANDS = [
  {
    id: 'hydrated',
    label: 'Hydrated',
    neutralLabel: 'Light',
    minValue: 1,
    maxValue: 3,
  },
  {
    id: 'drinkSoon',
    label: 'Drink soon',
    neutralLabel: 'Medium',
    minValue: 4,
    maxValue: 6,
  },
  {
    id: 'drinkNow',
    label: 'Drink now',
    neutralLabel: 'Dark',
    minValue: 7,
    maxValue: 8,
  },
];

export const [LIGHT_BAND, MEDIUM_BAND, DARK_BAND] = URINE_BANDS;

const createShade = (
  value,
  name,
  hex,
  tip,
  textColor = colors.textOnLight,
) => ({
  value,
  name,
  hex,
  textColor,
  tip,
  band: URINE_BANDS.find(band => value <= band.maxValue),
});

/**
 * The only definition of the scale, lightest first. `textColor` is the hex
 * colour of a number drawn on `hex`; `band` is an element of `URINE_BANDS`.
 */
export const URINE_SHADES = [
  createShade(1, 'Pale straw', '#FDFADF', 'Looks very well hydrated.'),
  createShade(2, 'Straw', '#F9EEA8', 'Looks well hydrated.'),
  createShade(3, 'Light yellow', '#F4DD6E', 'Looks hydrated.'),
  createShade(4, 'Yellow', '#EDC737', 'A drink soon would help.'),
  createShade(5, 'Dark yellow', '#E0AC1E', 'Have a glass of water soon.'),
  createShade(6, 'Honey', '#CD9013', 'Running low. Drink soon.'),
  createShade(7, 'Amber', '#B3730E', 'Have a glass of water now.'),
  createShade(
    8,
    'Dark amber',
    '#91570C',
    'Drink now, and keep sipping.',
    colors.textPrimary,
  ),
];

export const MIN_URINE_COLOUR = URINE_SHADES[0].value;
export const MAX_URINE_COLOUR = URINE_SHADES[URINE_SHADES.length - 1].value;

/** Returns undefined when `value` is not on the scale. */
export const getUrineShade = value =>
  URINE_SHADES.find(shade => shade.value === value);

export const clampUrineColour = value =>
  Math.min(MAX_URINE_COLOUR, Math.max(MIN_URINE_COLOUR, value));
