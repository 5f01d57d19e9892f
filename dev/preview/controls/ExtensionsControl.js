import { COMMAND_TYPES } from '../../../constants/extensions';
import { ControlSection } from './ControlSection';

const SHORTCUTS = {
  'Start visit': { type: COMMAND_TYPES.start },
  'Finish visit': { type: COMMAND_TYPES.finish },
  'Log visit type 4': { type: COMMAND_TYPES.log, bristol: 4 },
};

export const ExtensionsControl = ({ platform: { commandQueue } }) => (
  <ControlSection
    title="Shortcuts"
    description="Queues a command, as Siri or Control Center does."
  >
    <div className="button-row">
      {Object.entries(SHORTCUTS).map(([title, fields]) => (
        <button key={title} onClick={() => commandQueue.appendCommand(fields)}>
          {title}
        </button>
      ))}
    </div>
  </ControlSection>
);
