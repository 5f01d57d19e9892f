import { FLUID_LIMIT_NOTE } from '../../constants/urineWording';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import {
  useDismissDarkUrineAdvisoryMutation,
  useIsDarkUrineAdvisoryDueQuery,
} from '../../store/urine/urineApi';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';

const MESSAGE_WITH_TIPS = `Most readings were 7 or 8. Try drinking more, and see a doctor if it continues. ${FLUID_LIMIT_NOTE}`;
const NEUTRAL_MESSAGE =
  'Most readings were 7 or 8. See a doctor if it continues.';

/** Renders nothing unless there is an undismissed run of dark days. */
export const DarkUrineAdvisory = () => {
  const today = useToday();
  const { hydrationTipsOn } = useSettings();
  const { data: isDue } = useIsDarkUrineAdvisoryDueQuery(today);
  const [dismissAdvisory, { isError }] = useDismissDarkUrineAdvisoryMutation();

  if (!isDue) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="water-alert"
        title="Dark for three days"
        message={hydrationTipsOn ? MESSAGE_WITH_TIPS : NEUTRAL_MESSAGE}
        onDismiss={() => dismissAdvisory(today)}
      />
      {isError && (
        <FieldError message="That couldn’t be dismissed. Try again." />
      )}
    </>
  );
};
