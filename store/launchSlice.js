import { createSlice } from '@reduxjs/toolkit';
import { appLaunched, resetFailed, resetStarted } from './events';
import { selectSettings } from './settingsSlice';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: {
    status: 'loading',
    errorMessage: null,
    isResetting: false,
    // What the user was told that a reset could not delete.
    warnedDataNames: [],
  },
  reducers: {
    launchFailed: (state, { payload }) => {
      state.status = 'failed';
      state.errorMessage = payload;
    },
    resetWarningShown: (state, { payload }) => {
      state.warnedDataNames = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appLaunched, state => {
        state.status = 'ready';
        state.errorMessage = null;
      })
      .addCase(resetStarted, state => {
        state.isResetting = true;
      })
      .addCase(resetFailed, state => {
        state.isResetting = false;
      }),
});

export const { launchFailed, resetWarningShown } = launchSlice.actions;

export const selectLaunch = state => state.launch;
export const selectIsLaunched = state => state.launch.status === 'ready';
export const selectIsResetting = state => state.launch.isResetting;

/** Whether features may work: after launch and onboarding, and outside a reset. */
export const selectIsEnabled = state =>
  selectIsLaunched(state) &&
  selectSettings(state).onboardingDone &&
  !selectIsResetting(state);
