import { LOCK_METHODS } from '../../../constants/lock';
import { ControlSection } from './ControlSection';
import { ControlSelect } from './ControlSelect';

const METHOD_LABELS = {
  ...Object.fromEntries(
    Object.entries(LOCK_METHODS).map(([method, { name }]) => [method, name]),
  ),
  '': 'Nothing',
};

const OUTCOME_LABELS = {
  success: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
};

export const SecurityControl = ({ platform: { appLock } }) => (
  <ControlSection
    title="App lock"
    description="Switch browser tabs, or restart the app, to lock it."
  >
    <ControlSelect
      label="Unlock with"
      options={METHOD_LABELS}
      defaultValue={appLock.getOptions().method ?? ''}
      onChange={method => appLock.setOptions({ method: method || null })}
    />
    <ControlSelect
      label="Prompt"
      options={OUTCOME_LABELS}
      defaultValue={appLock.getOptions().outcome}
      onChange={outcome => appLock.setOptions({ outcome })}
    />
  </ControlSection>
);
