import { FieldError } from '../common/FieldError';
import { ProgressBar } from '../common/ProgressBar';

/** The progress or the error of a `useProgressAction`. */
export const ActionStatus = ({ label, action: { progress, error } }) => (
  <>
    {progress !== null && <ProgressBar label={label} progress={progress} />}
    <FieldError message={error} />
  </>
);
