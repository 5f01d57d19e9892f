import { FLUID_LIMIT_NOTE } from '../../constants/urineWording';
import { useSetting } from '../../hooks/useSettings';
import { DismissibleAdvisory } from '../insights/DismissibleAdvisory';

const MESSAGE_WITH_TIPS = `Most readings were 7 or 8. Try drinking more, and see a doctor if it continues. ${FLUID_LIMIT_NOTE}`;
const NEUTRAL_MESSAGE =
  'Most readings were 7 or 8. See a doctor if it continues.';

/** Renders nothing unless there is an undismissed run of dark days. */
export const DarkUrineAdvisory = () => {
  const hydrationTipsOn = useSetting('hydrationTipsOn');
  return (
    <DismissibleAdvisory
      name="darkUrine"
      icon="water-alert"
      getText={() => ({
        title: 'Dark for three days',
        message: hydrationTipsOn ? MESSAGE_WITH_TIPS : NEUTRAL_MESSAGE,
      })}
    />
  );
};
