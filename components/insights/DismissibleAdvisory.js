import { useAdvisoryFinding } from '../../hooks/insights/useAdvisoryFinding';
import { useToday } from '../../hooks/useToday';
import { useDismissAdvisoryMutation } from '../../store/insights/insightsApi';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';

/**
 * Renders nothing unless the advisory rule `name` has an undismissed finding.
 * `getText(finding)` returns its `{title, message}`.
 */
export const DismissibleAdvisory = ({ name, icon, getText }) => {
  const today = useToday();
  const finding = useAdvisoryFinding(name);
  const [dismissAdvisory, { isError }] = useDismissAdvisoryMutation();

  if (!finding) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon={icon}
        {...getText(finding)}
        onDismiss={() => dismissAdvisory({ name, today })}
      />
      {isError && (
        <FieldError message="That couldn’t be dismissed. Try again." />
      )}
    </>
  );
};
