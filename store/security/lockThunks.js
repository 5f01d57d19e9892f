import { logError } from '../../utils/errors';
import { updateSettings } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import {
  appUnlocked,
  authenticationEnded,
  authenticationStarted,
  lockMethodLoaded,
  lockPaused,
  selectIsLocked,
  selectLock,
  unlockFailed,
} from './lockSlice';

const loadLockMethod =
  () =>
  async (dispatch, _, { appLock }) => {
    const method = await appLock.getMethod();
    dispatch(lockMethodLoaded(method));
    return method;
  };

/** Runs `operation`, which shows the system prompt, unless one is showing. */
const runAuthentication = operation => async (dispatch, getState) => {
  if (selectLock(getState()).isAuthenticating) {
    return;
  }
  dispatch(authenticationStarted());
  try {
    await operation();
  } finally {
    dispatch(authenticationEnded());
  }
};

/** A prompt can succeed in the background; the return then decides, as usual. */
const acceptAuthentication =
  () =>
  (dispatch, _, { appLock, appState }) => {
    // Android's passcode prompt hides the app, which must not lock it again.
    appLock.consumeWasHidden();
    dispatch(
      appState.getState() === 'background' ? lockPaused() : appUnlocked(),
    );
  };

/** Removing the passcode requires it, so this is not a way around the lock. */
const disableUnusableLock = () => dispatch => {
  dispatch(appUnlocked());
  dispatch(updateSettings({ lockOn: false }));
  dispatch(
    toastShown({
      tone: 'error',
      message: 'The app lock is off because this phone has no passcode.',
    }),
  );
};

export const unlockApp =
  () =>
  (dispatch, _, { appLock }) =>
    dispatch(
      runAuthentication(async () => {
        try {
          if ((await dispatch(loadLockMethod())) === null) {
            dispatch(disableUnusableLock());
          } else if (await appLock.authenticate('Unlock Twoply')) {
            dispatch(acceptAuthentication());
          }
        } catch (error) {
          logError('Unlocking', error);
          dispatch(unlockFailed());
        }
      }),
    );

/** Turning the lock on authenticates first, which proves that unlocking works. */
export const setLockOn =
  isOn =>
  async (dispatch, _, { appLock }) => {
    if (!isOn) {
      await appLock.removeItem();
      dispatch(updateSettings({ lockOn: false }));
      return;
    }
    await dispatch(
      runAuthentication(async () => {
        if (await appLock.authenticate('Turn on the Twoply lock')) {
          dispatch(acceptAuthentication());
          dispatch(updateSettings({ lockOn: true }));
        }
      }),
    );
  };

/** Prompts, if that is due, at launch and on each return to the foreground. */
export const resumeLock =
  () =>
  async (dispatch, getState, { appLock, appState }) => {
    if (appState.getState() === 'active') {
      const wasHidden = appLock.consumeWasHidden();
      const { status, isPromptDue } = selectLock(getState());
      if (status === 'paused' && !wasHidden) {
        dispatch(appUnlocked());
      } else if (isPromptDue && selectIsLocked(getState())) {
        await dispatch(unlockApp());
        return;
      }
    }
    await dispatch(loadLockMethod());
  };
