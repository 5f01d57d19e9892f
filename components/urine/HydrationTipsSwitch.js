import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { FLUID_LIMIT_NOTE } from '../../constants/urineWording';
import { useSetting } from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';
import { logError } from '../../utils/errors';
import { FieldError } from '../common/FieldError';
import { SwitchRow } from '../common/SwitchRow';

/** Reports a failed write inline, because the guide's modal covers toasts. */
export const HydrationTipsSwitch = ({ icon }) => {
  const dispatch = useDispatch();
  const hydrationTipsOn = useSetting('hydrationTipsOn');
  const [errorMessage, setErrorMessage] = useState(null);

  const saveValue = isOn => {
    try {
      dispatch(updateSettings({ hydrationTipsOn: isOn }));
      setErrorMessage(null);
    } catch (error) {
      logError('Saving settings', error);
      setErrorMessage('That setting couldn’t be saved. Try again.');
    }
  };

  return (
    <>
      <SwitchRow
        icon={icon}
        title="Hydration tips"
        description={`${FLUID_LIMIT_NOTE} Turn this off to see only light, medium and dark.`}
        value={hydrationTipsOn}
        onChange={saveValue}
      />
      <FieldError message={errorMessage} />
    </>
  );
};
