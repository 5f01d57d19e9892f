import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../context/PlatformContext';
import { appBackgrounded } from '../store/events';
import { selectIsLaunched, selectLaunch } from '../store/launchSlice';
import { advanceClock, launchApp, resumeApp } from '../store/lifecycleThunks';
import { MS_PER_MINUTE } from '../utils/dates';

const useMinuteTimer = isEnabled => {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let timerId;
    const scheduleTick = () => {
      timerId = setTimeout(() => {
        dispatch(advanceClock());
        scheduleTick();
      }, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    };
    scheduleTick();
    return () => clearTimeout(timerId);
  }, [dispatch, isEnabled]);
};

const useAppStateEvents = () => {
  const dispatch = useDispatch();
  const { appState } = usePlatform();
  useEffect(
    () =>
      appState.subscribe(state => {
        if (state === 'active') {
          dispatch(resumeApp());
        } else if (state === 'background') {
          dispatch(appBackgrounded());
        }
      }),
    [appState, dispatch],
  );
};

/** Launches the app, then keeps the store in step with the clock and app state. */
export const useAppLifecycle = () => {
  const dispatch = useDispatch();
  const launch = useSelector(selectLaunch);
  const isLaunched = useSelector(selectIsLaunched);

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);
  useMinuteTimer(isLaunched);
  useAppStateEvents();

  return { ...launch, retryLaunch: () => dispatch(launchApp()) };
};
