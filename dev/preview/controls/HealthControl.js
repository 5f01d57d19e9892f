import { useState } from 'react';
import { SYMPTOMS } from '../../../services/health/symptoms';
import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';

const describeSamples = samples =>
  samples
    .map(
      ({ symptom, startMs }) =>
        `${symptom}, ${new Date(startMs).toLocaleString()}`,
    )
    .join('; ') || 'Health holds no samples.';

export const HealthControl = ({ platform: { health } }) => {
  const [description, setDescription] = useState(null);

  return (
    <ControlSection title="Apple Health" description={description}>
      <ControlCheckbox
        label="Health access denied"
        defaultChecked={
          health.hasRequestedAuthorization() &&
          !SYMPTOMS.some(health.isAuthorized)
        }
        onChange={isDenied =>
          health.setAllowedSymptoms(isDenied ? [] : SYMPTOMS)
        }
      />
      <div className="button-row">
        <button
          onClick={() => setDescription(describeSamples(health.listSamples()))}
        >
          List Health samples
        </button>
      </div>
    </ControlSection>
  );
};
