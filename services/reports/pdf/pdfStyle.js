import { colors } from '../../../theme';

// Lengths are PDF points, measured from the top left of an A4 page.

export const PAGE = { width: 595, height: 842, margin: 40, bottom: 790 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const PDF_COLORS = {
  text: colors.textOnLight,
  muted: colors.textOnLightMuted,
  brand: colors.primary,
  onDark: colors.textPrimary,
  rule: colors.lightBorder,
  panel: colors.lightSurfaceRaised,
  alert: colors.badge,
};

export const BODY_SIZE = 8.5;
export const LINE_HEIGHT = 11.5;
