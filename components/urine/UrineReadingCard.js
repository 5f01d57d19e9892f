import { hasHiddenShade } from '../../constants/urineFlags';
import { FLUID_LIMIT_NOTE } from '../../constants/urineWording';
import { useSetting } from '../../hooks/useSettings';
import { useReadingContext } from '../../hooks/urine/useReadingContext';
import { describeSavedReading } from '../../services/urine/readingText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { ScaleStrip } from './ScaleStrip';
import { ShadeReadout } from './ShadeReadout';
import { UrineFlagAdvisories } from './UrineFlagAdvisories';
import { UrineGuideButton } from './UrineGuideButton';

/** The saved shade of `visit`, which must have a `urineColour`, followed by its flags' advisories. */
export const UrineReadingCard = ({ visit }) => {
  const { urineColour: colour, urineFlags: flags } = visit;
  const hydrationTipsOn = useSetting('hydrationTipsOn');
  const readingContext = useReadingContext(visit);
  const isShadeHidden = hasHiddenShade(flags);

  return (
    <>
      <Card isLight>
        <SectionHeading title="Urine colour" color="textOnLight">
          <UrineGuideButton color="primary" />
        </SectionHeading>
        <ShadeReadout
          colour={colour}
          {...describeSavedReading({
            colour,
            flags,
            hydrationTipsOn,
            ...readingContext,
          })}
        />
        {!isShadeHidden && (
          <ScaleStrip activeColour={colour} hydrationTipsOn={hydrationTipsOn} />
        )}
        {!isShadeHidden && hydrationTipsOn && (
          <AppText variant="micro" color="textOnLightMuted">
            {FLUID_LIMIT_NOTE}
          </AppText>
        )}
      </Card>
      <UrineFlagAdvisories flags={flags} isBloodSeen={visit.bloodSeen} />
    </>
  );
};
