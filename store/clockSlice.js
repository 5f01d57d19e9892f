import { createSlice } from '@reduxjs/toolkit';
import { toLocalDate } from '../utils/dates';

/** The time and the phone's clock preferences, updated every minute. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: {},
  reducers: { clockUpdated: (_, { payload }) => payload },
});

export const { clockUpdated } = clockSlice.actions;

export const updateClock =
  () =>
  (dispatch, _, { locale }) => {
    const now = Date.now();
    const utcOffsetMinutes = locale.getUtcOffsetMinutes(now);
    dispatch(
      clockUpdated({
        now,
        today: toLocalDate(now, utcOffsetMinutes),
        utcOffsetMinutes,
        timeZone: locale.getTimeZone(),
        firstWeekday: locale.getFirstWeekday(),
        uses24HourClock: locale.uses24HourClock(),
      }),
    );
  };

export const selectNow = state => state.clock.now;
export const selectToday = state => state.clock.today;
export const selectUtcOffsetMinutes = state => state.clock.utcOffsetMinutes;
export const selectTimeZone = state => state.clock.timeZone;
export const selectFirstWeekday = state => state.clock.firstWeekday;
export const selectUses24HourClock = state => state.clock.uses24HourClock;
