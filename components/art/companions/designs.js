import { DEFAULT_COMPANION_ID } from '../../../constants/companions';
import { bunny } from './bunny';
import { mushi } from './mushi';
import { ply } from './ply';
import { potto } from './potto';
import { royal } from './royal';
import { winter } from './winter';

/**
 * A design has body `colors` ({fill, shade, trim}), `topY` (its highest point
 * in the viewBox) and optional `BackLayer` and `FrontLayer` components, which
 * are drawn behind the body and over the face.
 */
const DESIGNS = { ply, bunny, winter, potto, mushi, royal };

export const getCompanionDesign = companionId =>
  DESIGNS[companionId] ?? DESIGNS[DEFAULT_COMPANION_ID];
