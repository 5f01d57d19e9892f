export const colors = {
  background: '#131313',
  surface: '#1F1F1F',
  surfaceRaised: '#2A2A2A',
  border: '#3A3A3A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  primary: '#415D43',
  primarySurface: '#233024',
  accent: '#709775',
  link: '#A9CDAD',
  textPrimary: '#FFFFFF',
  textSecondary: '#CCCCCC',
  textMuted: '#9A9A9A',
  textOnPrimary: '#DFE8E0',
  danger: '#FF6B6B',
  dangerSurface: '#38201F',
  warning: '#F2C869',
  warningSurface: '#332C1B',
  badge: '#C9423A',
  pill: '#DDDDDD',
  lightSurface: '#FFFFFF',
  lightSurfaceRaised: '#F1F1EE',
  lightBorder: '#C9C9C9',
  textOnLight: '#131313',
  textOnLightMuted: '#595959',
  outline: '#3B2F2A',
};

export const fonts = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 28 };

export const radii = { field: 12, card: 16, header: 20, scene: 25, pill: 30 };

export const MIN_TOUCH_SIZE = 44;

/** Text scale limit for fixed chrome: the header, the tab bar and grids. */
export const COMPACT_FONT_SCALE = 1.3;
