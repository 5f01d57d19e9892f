import { isAnyOf } from '@reduxjs/toolkit';
import { createReminderScheduler } from '../../services/reminders/createReminderScheduler';
import { getReminderRoute } from '../../services/reminders/reminderPlan';
import { logError } from '../../utils/errors';
import { selectTimeZone, selectToday } from '../clockSlice';
import {
  appForegrounded,
  appLaunched,
  appReset,
  recordsChanged,
} from '../events';
import { selectIsLaunched } from '../launchSlice';
import { screenRequested } from '../screenRequestSlice';
import { selectSettings } from '../settingsSlice';
import { selectRunningSession } from '../visit/sessionSlice';
import {
  remindersScheduled,
  schedulingFailed,
  schedulingRetried,
} from './remindersSlice';
import { checkPermission } from './reminderThunks';

const isSchedulingEvent = isAnyOf(
  appLaunched,
  appForegrounded,
  recordsChanged,
  schedulingRetried,
);

const PLAN_SELECTORS = [
  selectSettings,
  selectRunningSession,
  selectTimeZone,
  selectToday,
];

const selectIsActive = state =>
  selectIsLaunched(state) && selectSettings(state).onboardingDone;

const shouldReschedule = (action, state, previousState) =>
  selectIsActive(state) &&
  (isSchedulingEvent(action) ||
    PLAN_SELECTORS.some(select => select(state) !== select(previousState)));

const registerSchedulingListeners = startListening => {
  const scheduleReminders = createReminderScheduler();
  let queueTail = Promise.resolve();

  const reschedule = async ({ dispatch, getState, extra: platform }) => {
    await dispatch(checkPermission());
    if (selectIsActive(getState())) {
      const isExact = await scheduleReminders(platform, {
        settings: selectSettings(getState()),
        session: selectRunningSession(getState()),
      });
      dispatch(remindersScheduled(isExact));
    }
  };

  // Operations run in order, so that an old plan never overwrites a newer one.
  const createQueuedEffect = operation => (_, listenerApi) => {
    queueTail = queueTail
      .then(() => operation(listenerApi))
      .catch(error => {
        logError('Scheduling reminders', error);
        listenerApi.dispatch(schedulingFailed());
      });
    return queueTail;
  };

  startListening({
    predicate: shouldReschedule,
    effect: createQueuedEffect(reschedule),
  });
  // Removes whatever an operation in progress scheduled during the reset.
  startListening({
    actionCreator: appReset,
    effect: createQueuedEffect(({ extra }) => extra.notifications.cancelAll()),
  });
};

const registerTapListener = startListening =>
  startListening({
    actionCreator: appLaunched,
    effect: async (_, { dispatch, getState, take, extra: platform }) => {
      const unsubscribe = platform.notifications.subscribeToTaps(({ id }) => {
        const route = getReminderRoute(id);
        if (route && selectIsActive(getState())) {
          dispatch(screenRequested(route));
        }
      });
      await take(isAnyOf(appLaunched, appReset));
      unsubscribe();
    },
  });

export const registerReminderListeners = startListening => {
  registerSchedulingListeners(startListening);
  registerTapListener(startListening);
};
