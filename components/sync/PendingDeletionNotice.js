import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { Notice } from '../common/Notice';

/** Appears after "Delete all data" until the iCloud copy is deleted too. */
export const PendingDeletionNotice = () =>
  useSelector(selectSyncStatus).isDeletionPending && (
    <Notice
      icon="cloud-clock-outline"
      title="Your old iCloud copy isn’t deleted yet"
      message="It will be deleted when you open Twoply online, signed in to the same iCloud account."
    />
  );
