import { createAction, createSlice } from '@reduxjs/toolkit';
import { REMINDER_SETTING_NAMES } from '../../constants/reminders';
import { selectSettings } from '../settingsSlice';

export const schedulingRetried = createAction('reminders/schedulingRetried');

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
export const selectHasReminderOn = state =>
  REMINDER_SETTING_NAMES.some(name => selectSettings(state)[name]);
