import { SCENARIOS } from '../../scenarios';
import { ControlSection } from './ControlSection';

export const ScenarioControl = ({ appWindow }) => (
  <ControlSection
    title="Scenario"
    description="Replaces everything stored in this browser."
  >
    <div className="button-row">
      {Object.entries(SCENARIOS).map(([name, { label }]) => (
        <button
          key={name}
          onClick={() => appWindow.location.replace(`/?scenario=${name}`)}
        >
          {label}
        </button>
      ))}
    </div>
  </ControlSection>
);
