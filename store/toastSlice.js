import { createSlice, nanoid } from '@reduxjs/toolkit';

/**
 * The current toast: `{message, tone?, button?}`. `tone` is 'error' or absent.
 * `button` is `{title, action}`, where `action` is the Redux action to dispatch.
 */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: {
      prepare: toast => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (_, { payload }) => payload,
    },
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;

export const selectToast = state => state.toast;
