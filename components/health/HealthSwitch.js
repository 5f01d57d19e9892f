import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSetting } from '../../hooks/useSettings';
import { selectIsHealthDenied } from '../../store/health/healthSlice';
import { setHealthOn } from '../../store/health/healthThunks';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

export const HealthSwitch = () => {
  const dispatch = useDispatch();
  const { health } = usePlatform();
  const healthOn = useSetting('healthOn');
  const isDenied = useSelector(selectIsHealthDenied);
  const { run, isBusy, error } = useAsyncAction(
    isOn => dispatch(setHealthOn(isOn)),
    'Health couldn’t be set up. Try again.',
  );

  return (
    health && (
      <>
        <SwitchRow
          icon="heart-outline"
          title="Write to Apple Health"
          description="Adds constipation or diarrhea, only when you confirm it."
          value={healthOn}
          disabled={isBusy}
          onChange={run}
        />
        <FieldError message={error} />
        {isDenied && (
          <Notice
            tone="warning"
            title="Health access is off"
            message="To allow it, open the Health app, tap your picture, then Apps, then Twoply."
          />
        )}
      </>
    )
  );
};
