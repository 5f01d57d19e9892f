import { createSlice } from '@reduxjs/toolkit';
import { visitDeleted } from '../events';

const removePrompt = (state, visitId) => {
  state.promptedVisits = state.promptedVisits.filter(
    ({ id }) => id !== visitId,
  );
};

export const healthSlice = createSlice({
  name: 'health',
  initialState: { promptedVisits: [], isDenied: false },
  reducers: {
    promptQueued: (state, { payload: visit }) => {
      removePrompt(state, visit.id);
      state.promptedVisits.push(visit);
    },
    promptClosed: (state, { payload: visitId }) => removePrompt(state, visitId),
    promptsCleared: state => {
      state.promptedVisits = [];
    },
    denialChanged: (state, { payload }) => {
      state.isDenied = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(visitDeleted, (state, { payload: visit }) =>
      removePrompt(state, visit.id),
    ),
});

export const { promptQueued, promptClosed, promptsCleared, denialChanged } =
  healthSlice.actions;

export const selectPromptedVisit = state => state.health.promptedVisits[0];
export const selectIsHealthDenied = state => state.health.isDenied;
