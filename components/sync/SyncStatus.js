import { useDispatch, useSelector } from 'react-redux';
import { getSyncProblem } from '../../services/sync/syncProblems';
import { selectNow } from '../../store/clockSlice';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { runSync } from '../../store/sync/syncThunks';
import { MS_PER_MINUTE } from '../../utils/dates';
import { formatAge, formatCount } from '../../utils/format';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { SyncProblemNotice } from './SyncProblemNotice';

const describeLastSync = (lastSyncedAt, now) => {
  if (lastSyncedAt === null) {
    return 'Not synced yet';
  }
  const ageMs = now - lastSyncedAt;
  return ageMs < MS_PER_MINUTE
    ? 'Last synced just now'
    : `Last synced ${formatAge(ageMs)} ago`;
};

export const SyncStatus = () => {
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const { runningCount, lastSyncedAt, problemCode, unreadableCount } =
    useSelector(selectSyncStatus);
  const isSyncing = runningCount > 0;

  return (
    <>
      <LinkRow
        icon="cloud-sync-outline"
        trailingIcon="refresh"
        title="Sync now"
        description={
          isSyncing ? 'Syncing…' : describeLastSync(lastSyncedAt, now)
        }
        aria-busy={isSyncing}
        onPress={isSyncing ? undefined : () => dispatch(runSync())}
      />
      {problemCode && (
        <SyncProblemNotice problem={getSyncProblem(problemCode)} />
      )}
      {!problemCode && unreadableCount > 0 && (
        <Notice
          title={`${formatCount(unreadableCount, 'record')} couldn’t be read`}
          message="Nothing in iCloud was overwritten. Update Twoply on this phone to sync everything."
        />
      )}
    </>
  );
};
