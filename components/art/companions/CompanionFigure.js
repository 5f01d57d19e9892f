import { memo } from 'react';
import { G } from 'react-native-svg';
import { FloorShadow, Outlined } from '../shapes';
import { Body } from './Body';
import { getCompanionDesign } from './designs';
import { Face } from './Face';
import { FIGURE_FLOOR_Y } from './geometry';
import { Arms, SeatedFeet, StandingFeet } from './limbs';
import { HAPPY_EXPRESSION, POSES } from './poses';

export const CompanionShadow = () => (
  <FloorShadow cx={104} cy={FIGURE_FLOOR_Y} rx={60} ry={9} />
);

/** The static SVG group of a companion, in FIGURE_VIEW_BOX (geometry.js). */
export const CompanionFigure = memo(
  ({
    companionId,
    mood,
    isBlinking = false,
    isHappy = false,
    hasShadow = true,
  }) => {
    const { colors, BackLayer, FrontLayer } = getCompanionDesign(companionId);
    const { expression, arms, transform, isSeated, Accessory } =
      POSES[mood] ?? POSES.idle;
    return (
      <Outlined>
        {hasShadow && <CompanionShadow />}
        {!isSeated && <StandingFeet colors={colors} />}
        <G transform={transform ?? 'translate(0 0)'}>
          {BackLayer && <BackLayer />}
          {arms && <Arms d={arms} colors={colors} />}
          <Body colors={colors} />
          <Face
            expression={isHappy ? HAPPY_EXPRESSION : expression}
            isBlinking={isBlinking}
          />
          {FrontLayer && <FrontLayer />}
          {Accessory && <Accessory colors={colors} />}
        </G>
        {isSeated && <SeatedFeet colors={colors} />}
      </Outlined>
    );
  },
);
