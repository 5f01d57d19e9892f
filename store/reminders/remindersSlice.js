import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    // True once a reminder was refused or turned off for lack of permission.
    isPermissionDenied: false,
    canScheduleExactly: true,
    hasSchedulingFailed: false,
  },
  reducers: {
    permissionChecked: (state, { payload: isGranted }) => {
      state.isPermissionDenied = !isGranted;
    },
    remindersScheduled: (state, { payload: canScheduleExactly }) => {
      state.canScheduleExactly = canScheduleExactly;
      state.hasSchedulingFailed = false;
    },
    schedulingFailed: state => {
      state.hasSchedulingFailed = true;
    },
  },
});

export const { permissionChecked, remindersScheduled, schedulingFailed } =
  remindersSlice.actions;

export const selectReminderStatus = state => state.reminders;
