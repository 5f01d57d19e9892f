import { Icon } from '../common/Icon';

/** Marks blood with an alert, or else an unusual urine appearance with a flag. */
export const WarningMark = ({ bloodSeen }) => (
  <Icon
    name={bloodSeen ? 'alert-circle' : 'flag-variant'}
    color={bloodSeen ? 'danger' : 'warning'}
    size={13}
  />
);
