import { createSlice } from '@reduxjs/toolkit';
import { selectIsEnabled } from '../launchSlice';
import { selectSettings } from '../settingsSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    runningCount: 0,
    lastSyncedAt: null,
    problemCode: null,
    unreadableCount: 0,
    isDeletionPending: false,
  },
  reducers: {
    syncStarted: state => {
      state.runningCount += 1;
    },
    syncEnded: state => {
      // A reset can zero the count while a cancelled sync is still ending.
      state.runningCount = Math.max(0, state.runningCount - 1);
    },
    syncFailed: (state, { payload }) => {
      state.problemCode = payload.problemCode;
    },
    syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { syncStarted, syncEnded, syncFailed, syncStatusChanged } =
  syncSlice.actions;

export const selectSyncStatus = state => state.sync;

export const selectIsSyncEnabled = state =>
  selectIsEnabled(state) && selectSettings(state).syncOn;
