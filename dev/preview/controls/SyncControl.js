import { DEFAULT_ACCOUNT_ID } from '../../../test/fakes/sync/createFakeCloudKit';
import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';
import { ControlSelect } from './ControlSelect';

const ACCOUNT_LABELS = {
  [DEFAULT_ACCOUNT_ID]: 'First',
  'account-2': 'Second',
  '': 'Signed out',
};

export const SyncControl = ({ platform: { cloudKit } }) => (
  <ControlSection title="iCloud" description="Applies from the next sync.">
    <ControlSelect
      label="Account"
      options={ACCOUNT_LABELS}
      onChange={cloudKit.setAccount}
    />
    <ControlCheckbox label="iCloud offline" onChange={cloudKit.setOffline} />
    <ControlCheckbox
      label="iCloud storage full"
      onChange={isFull =>
        cloudKit.server.setMaxRecordCount(isFull ? 0 : Infinity)
      }
    />
    <div className="button-row">
      <button onClick={() => cloudKit.server.deleteZone(DEFAULT_ACCOUNT_ID)}>
        Delete the first account’s copy
      </button>
    </div>
  </ControlSection>
);
