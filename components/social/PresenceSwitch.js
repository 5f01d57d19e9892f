import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { SwitchRow } from '../common/SwitchRow';

export const PresenceSwitch = () => {
  const presenceOn = useSetting('presenceOn');
  const changeSettings = useChangeSettings();

  return (
    <SwitchRow
      icon="account-group-outline"
      title="Count me while I’m sitting"
      description="Adds you to the anonymous live count. Only “sitting” and “stood” are sent."
      value={presenceOn}
      onChange={value => changeSettings({ presenceOn: value })}
    />
  );
};
