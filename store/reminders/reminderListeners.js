import { isAnyOf } from '@reduxjs/toolkit';
import { createReminderScheduler } from '../../services/reminders/createReminderScheduler';
import { getReminderRoute } from '../../services/reminders/reminderPlan';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { logError } from '../../utils/errors';
import { selectTimeZone, selectToday } from '../clockSlice';
import {
  appForegrounded,
  appLaunched,
  appReset,
  recordsChanged,
} from '../events';
import { selectIsEnabled } from '../launchSlice';
import { createUpdatePredicate } from '../listenerPredicates';
import { screenRequested } from '../screenRequestSlice';
import { selectSettings } from '../settingsSlice';
import { selectRunningSession } from '../visit/sessionSlice';
import {
  remindersScheduled,
  schedulingFailed,
  schedulingRetried,
} from './remindersSlice';
import { checkPermission } from './reminderThunks';

const shouldReschedule = createUpdatePredicate({
  events: [appForegrounded, recordsChanged, schedulingRetried],
  selectors: [
    selectSettings,
    selectRunningSession,
    selectTimeZone,
    selectToday,
  ],
});

const registerSchedulingListeners = startListening => {
  const scheduleReminders = createReminderScheduler();
  const enqueueTask = createTaskQueue();

  const reschedule = async ({ dispatch, getState, extra: platform }) => {
    await dispatch(checkPermission());
    if (selectIsEnabled(getState())) {
      const isExact = await scheduleReminders(platform, {
        settings: selectSettings(getState()),
        session: selectRunningSession(getState()),
      });
      dispatch(remindersScheduled(isExact));
    }
  };

  // Operations run in order, so that an old plan never overwrites a newer one.
  const createQueuedEffect = operation => (_, listenerApi) =>
    enqueueTask(() => operation(listenerApi)).catch(error => {
      logError('Scheduling reminders', error);
      listenerApi.dispatch(schedulingFailed());
    });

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
        if (route && selectIsEnabled(getState())) {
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
