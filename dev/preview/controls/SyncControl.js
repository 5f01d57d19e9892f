import { DEFAULT_ACCOUNT_ID } from '../../../test/fakes/sync/createFakeCloudKit';
import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';

export const SyncControl = ({ platform: { cloudKit } }) => (
  <ControlSection title="iCloud" description="Applies from the next sync.">
    <label>
      iCloud account
      <select onChange={event => cloudKit.setAccount(event.target.value)}>
        <option value={DEFAULT_ACCOUNT_ID}>First</option>
        <option value="account-2">Second</option>
        <option value="">Signed out</option>
      </select>
    </label>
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
