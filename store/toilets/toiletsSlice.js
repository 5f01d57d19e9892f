import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** `status` is 'locating' or a status of `location.getPosition`. */
  location: { status: 'locating', position: null },
  /** The newest search. `status` is 'idle', 'loading', 'done', 'offline' or 'failed'. */
  search: { id: null, area: null, status: 'idle' },
  /** `{area, toilets, fetchedAt}`, from the cache or the newest successful search. */
  result: null,
};

export const toiletsSlice = createSlice({
  name: 'toilets',
  initialState,
  reducers: {
    toiletsOpened: (state, { payload: cachedResult }) => ({
      ...initialState,
      result: state.result ?? cachedResult,
    }),
    locatingStarted: state => {
      state.location.status = 'locating';
    },
    locatingFinished: (state, { payload: { status, position = null } }) => {
      state.location = { status, position };
    },
    searchStarted: (state, { payload: { id, area } }) => {
      state.search = { id, area, status: 'loading' };
    },
    searchSucceeded: (state, { payload: result }) => {
      state.search.status = 'done';
      state.result = result;
    },
    searchFailed: (state, { payload: status }) => {
      state.search.status = status;
    },
  },
});

export const {
  toiletsOpened,
  locatingStarted,
  locatingFinished,
  searchStarted,
  searchSucceeded,
  searchFailed,
} = toiletsSlice.actions;

export const selectToilets = state => state.toilets;
