import { getFlagsByUrgency } from '../../services/urine/flagSelection';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { UrineFlagList } from './UrineFlagList';

const BLOOD_FLAG = 'pinkRed';

/**
 * One advisory per flag value, urgent first. With `isBloodSeen`, pink or red is
 * only a tag, because the blood advisory gives the same advice. Otherwise its
 * advisory offers `onMarkBloodSeen`, if given.
 */
export const UrineFlagAdvisories = ({ flags, isBloodSeen, onMarkBloodSeen }) =>
  getFlagsByUrgency(flags).map(flag => {
    const isBloodFlag = flag.value === BLOOD_FLAG;
    if (isBloodFlag && isBloodSeen) {
      return <UrineFlagList key={flag.value} flags={[flag.value]} />;
    }
    const isUrgent = flag.urgency === 'urgent';
    return (
      <Notice
        key={flag.value}
        tone={isUrgent ? 'danger' : 'info'}
        title={isUrgent ? `${flag.name}: see a doctor urgently` : flag.name}
        message={`${flag.causes} ${flag.advice}`}
      >
        {isBloodFlag && onMarkBloodSeen && (
          <TextButton
            title="Tick “Blood seen”"
            icon="checkbox-marked-outline"
            onPress={onMarkBloodSeen}
          />
        )}
      </Notice>
    );
  });
