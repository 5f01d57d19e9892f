import { colors } from '../../theme';

/** Colours that several drawings share. */
export const palette = {
  outline: colors.outline,
  white: '#FFFFFF',
  paper: '#FFFDF7',
  paperShade: '#EFE4D0',
  cardboard: '#C99460',
  cardboardShade: '#96653B',
  mint: '#B5D8BA',
  green: '#6FA27A',
  greenShade: '#4C7D5A',
  coral: '#EE8468',
  coralShade: '#D2674D',
  blush: '#F9B3A7',
  yellow: '#F8CE62',
  yellowShade: '#E3AB3C',
  blue: '#9AD2E8',
};
