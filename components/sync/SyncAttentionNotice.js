import { useSelector } from 'react-redux';
import { getSyncProblem } from '../../services/sync/syncProblems';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { SyncProblemNotice } from './SyncProblemNotice';

/** Appears only for a problem that the user has to resolve. */
export const SyncAttentionNotice = () => {
  const { problemCode } = useSelector(selectSyncStatus);
  const problem = problemCode && getSyncProblem(problemCode);
  return problem && !problem.isTransient ? (
    <SyncProblemNotice problem={problem} />
  ) : null;
};
