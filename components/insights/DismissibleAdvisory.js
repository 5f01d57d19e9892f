import { useToday } from '../../hooks/useToday';
import {
  useDismissAdvisoryMutation,
  useGetAdvisoryQuery,
} from '../../store/insights/insightsApi';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';

/**
 * Renders nothing unless the advisory rule `name` has an undismissed finding.
 * `getText(finding)` returns its `{title, message}`.
 */
export const DismissibleAdvisory = ({ name, icon, getText }) => {
  const advisory = { name, today: useToday() };
  const { data: finding } = useGetAdvisoryQuery(advisory);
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
        onDismiss={() => dismissAdvisory(advisory)}
      />
      {isError && (
        <FieldError message="That couldn’t be dismissed. Try again." />
      )}
    </>
  );
};
