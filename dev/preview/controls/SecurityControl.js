import { LOCK_METHODS } from '../../../constants/lock';
import { ControlSection } from './ControlSection';

const OUTCOMES = ['success', 'cancelled', 'failed'];

export const SecurityControl = ({ platform: { appLock } }) => (
  <ControlSection
    title="App lock"
    description="Switch browser tabs, or restart the app, to lock it."
  >
    <label>
      Unlock method
      <select
        defaultValue={appLock.getOptions().method ?? ''}
        onChange={({ target }) =>
          appLock.setOptions({ method: target.value || null })
        }
      >
        {Object.keys(LOCK_METHODS).map(method => (
          <option key={method}>{method}</option>
        ))}
        <option value="">none</option>
      </select>
    </label>
    <label>
      Prompt outcome
      <select
        defaultValue={appLock.getOptions().outcome}
        onChange={({ target }) => appLock.setOptions({ outcome: target.value })}
      >
        {OUTCOMES.map(outcome => (
          <option key={outcome}>{outcome}</option>
        ))}
      </select>
    </label>
  </ControlSection>
);
