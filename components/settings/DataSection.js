import { useSetting } from '../../hooks/useSettings';
import { BackupRows } from '../backup/BackupRows';
import { PendingDeletionNotice } from '../sync/PendingDeletionNotice';
import { SyncStatus } from '../sync/SyncStatus';
import { SyncSwitch } from '../sync/SyncSwitch';
import { SettingsSection } from './SettingsSection';

export const DataSection = () => {
  const syncOn = useSetting('syncOn');

  return (
    <SettingsSection
      title="Your data"
      footnote="Your phone’s own backups leave Twoply out, so save a backup before you change phone. Anyone who has a backup or CSV file can read it, notes included."
    >
      <SyncSwitch />
      <PendingDeletionNotice />
      {syncOn && <SyncStatus />}
      <BackupRows />
    </SettingsSection>
  );
};
