import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';

const LABELS = { read: 'Reads fail', write: 'Writes fail' };

export const StorageControl = ({ appWindow, platform }) => (
  <ControlSection title="Storage">
    {Object.entries(LABELS).map(([operation, label]) => (
      <ControlCheckbox
        key={operation}
        label={label}
        defaultChecked={platform.storageFaults.isFailing(operation)}
        onChange={isFailing =>
          platform.storageFaults.setFailing(operation, isFailing)
        }
      />
    ))}
    <div className="button-row">
      <button onClick={() => appWindow.location.reload()}>Restart app</button>
    </div>
  </ControlSection>
);
