import { createSlice } from '@reduxjs/toolkit';
import { appLaunched } from './events';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: { status: 'loading', errorMessage: null },
  reducers: {
    launchFailed: (_, { payload }) => ({
      status: 'failed',
      errorMessage: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(appLaunched, () => ({
      status: 'ready',
      errorMessage: null,
    })),
});

export const { launchFailed } = launchSlice.actions;

export const selectLaunch = state => state.launch;
export const selectIsLaunched = state => state.launch.status === 'ready';
