import { createSlice } from '@reduxjs/toolkit';

/** A `{name, params}` route that the navigator opens as soon as it can. */
export const screenRequestSlice = createSlice({
  name: 'screenRequest',
  initialState: null,
  reducers: {
    screenRequested: (_, { payload }) => payload,
    screenRequestHandled: () => null,
  },
});

export const { screenRequested, screenRequestHandled } =
  screenRequestSlice.actions;

export const selectScreenRequest = state => state.screenRequest;
