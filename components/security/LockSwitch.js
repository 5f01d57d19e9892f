import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LOCK_METHODS } from '../../constants/lock';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsLockOn, selectLock } from '../../store/security/lockSlice';
import { setLockOn } from '../../store/security/lockThunks';
import { FieldError } from '../common/FieldError';
import { SwitchRow } from '../common/SwitchRow';

const UNAVAILABLE_DESCRIPTION = Platform.select({
  android: 'Needs Android 11 or later, and a screen lock on your phone.',
  default: 'Set a passcode in your phone’s settings to use this.',
});

const describeLock = method => {
  if (method === null) {
    return {
      icon: 'lock-outline',
      title: 'App lock',
      description: UNAVAILABLE_DESCRIPTION,
    };
  }
  const { name, icon } = LOCK_METHODS[method];
  const fallback = method === 'passcode' ? '' : ' Your passcode works too.';
  return {
    icon,
    title: `Lock with ${name}`,
    description: `Asks each time you open Twoply.${fallback}`,
  };
};

export const LockSwitch = () => {
  const dispatch = useDispatch();
  const isLockOn = useSelector(selectIsLockOn);
  const { method } = useSelector(selectLock);
  const { run, error } = useAsyncAction(
    isOn => dispatch(setLockOn(isOn)),
    'The lock couldn’t be changed. Try again.',
  );

  return (
    <>
      <SwitchRow
        {...describeLock(method)}
        value={isLockOn}
        disabled={method === null && !isLockOn}
        onChange={run}
      />
      <FieldError message={error} />
    </>
  );
};
