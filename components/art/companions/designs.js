import { DEFAULT_COMPANION_ID } from '../../../constants/companions';
import { ply } from './ply';

/**
 * A design has body `colors` ({fill, shade, trim}), `topY` (its highest point
 * in the viewBox) and optional `BackLayer` and `FrontLayer` components, which
 * are drawn behind the body and over the face.
 */
const DESIGNS = { ply };

export const getCompanionDesign = companionId =>
  DESIGNS[companionId] ?? DESIGNS[DEFAULT_COMPANION_ID];
