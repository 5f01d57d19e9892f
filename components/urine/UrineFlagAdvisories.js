import { getFlagsByUrgency } from '../../services/urine/flagSelection';
import { Notice } from '../common/Notice';

/** One advisory per flag value, urgent first. `renderAction(flag)` adds a button to one. */
export const UrineFlagAdvisories = ({ flags, renderAction }) =>
  getFlagsByUrgency(flags).map(flag => {
    const isUrgent = flag.urgency === 'urgent';
    return (
      <Notice
        key={flag.value}
        tone={isUrgent ? 'danger' : 'info'}
        title={isUrgent ? `${flag.name}: see a doctor urgently` : flag.name}
        message={`${flag.causes} ${flag.advice}`}
      >
        {renderAction?.(flag)}
      </Notice>
    );
  });
