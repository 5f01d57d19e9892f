import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../constants/settings';
import { saveSettings } from '../services/settingsService';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsLoaded: (_, { payload }) => payload },
});

export const { settingsLoaded } = settingsSlice.actions;

/** Throws, and leaves the state unchanged, when the write fails. */
export const updateSettings = changes => (dispatch, _, platform) => {
  dispatch(settingsLoaded(saveSettings(platform, changes)));
};

export const selectSettings = state => state.settings;
