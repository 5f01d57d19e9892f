import { createSlice } from '@reduxjs/toolkit';
import { appBackgrounded } from '../events';
import { selectSettings } from '../settingsSlice';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    // 'unlocked'; 'paused', from entering the background until the return
    // decides whether the app was hidden; or 'locked'.
    status: 'locked',
    // Whether the next return to the foreground prompts without a tap.
    isPromptDue: true,
    isAuthenticating: false,
    hasFailed: false,
    // A key of LOCK_METHODS, or null when the phone has no passcode.
    method: null,
  },
  reducers: {
    lockMethodLoaded: (state, { payload }) => {
      state.method = payload;
    },
    authenticationStarted: state => {
      state.status = state.status === 'unlocked' ? 'unlocked' : 'locked';
      state.isAuthenticating = true;
      state.isPromptDue = false;
      state.hasFailed = false;
    },
    authenticationEnded: state => {
      state.isAuthenticating = false;
    },
    unlockFailed: state => {
      state.hasFailed = true;
    },
    lockPaused: state => {
      state.status = 'paused';
      state.isPromptDue = true;
    },
    appUnlocked: state => {
      state.status = 'unlocked';
      state.isPromptDue = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(appBackgrounded, state => {
      // Android's passcode prompt itself sends the app to the background.
      if (!state.isAuthenticating) {
        state.status = state.status === 'locked' ? 'locked' : 'paused';
        state.isPromptDue = true;
      }
    }),
});

export const {
  lockMethodLoaded,
  authenticationStarted,
  authenticationEnded,
  unlockFailed,
  lockPaused,
  appUnlocked,
} = lockSlice.actions;

export const selectLock = state => state.lock;
export const selectIsLockOn = state => selectSettings(state).lockOn;
export const selectIsLocked = state =>
  selectIsLockOn(state) && state.lock.status !== 'unlocked';
