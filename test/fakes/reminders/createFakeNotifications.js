import { createBufferedEmitter } from '../../../utils/createBufferedEmitter';

const INITIAL_STATE = {
  // 'undetermined', 'granted' or 'denied'.
  permission: 'undetermined',
  isExactAlarmAllowed: true,
  scheduled: [],
  delivered: [],
};

const omitId = (notifications, id) =>
  notifications.filter(notification => notification.id !== id);

/**
 * Delivers each notification once `Date.now()` reaches its timestamp. It uses no
 * timers, so delivery continues while the app is not running. An undetermined
 * permission is granted when it is requested.
 */
export const createFakeNotifications = ({ savedState, onChange } = {}) => {
  const tapEmitter = createBufferedEmitter();
  let state = { ...INITIAL_STATE, ...savedState };

  const readState = () => {
    const due = state.scheduled.filter(item => item.timestamp <= Date.now());
    state = {
      ...state,
      scheduled: state.scheduled.filter(item => !due.includes(item)),
      delivered: state.delivered.concat(
        state.permission === 'granted' ? due : [],
      ),
    };
    return state;
  };

  const updateState = changes => {
    state = { ...readState(), ...changes };
    onChange?.(state);
  };

  const removeNotification = id => {
    const { scheduled, delivered } = readState();
    updateState({
      scheduled: omitId(scheduled, id),
      delivered: omitId(delivered, id),
    });
  };

  return {
    hasPermission: async () => state.permission === 'granted',
    requestPermission: async () => {
      if (state.permission === 'undetermined') {
        updateState({ permission: 'granted' });
      }
      return state.permission === 'granted';
    },
    schedule: async notification => {
      if (notification.timestamp <= Date.now()) {
        throw new Error('`timestamp` must be in the future.');
      }
      const others = omitId(readState().scheduled, notification.id);
      updateState({
        scheduled: [...others, notification].sort(
          (first, second) => first.timestamp - second.timestamp,
        ),
      });
    },
    cancel: async id => removeNotification(id),
    cancelAll: async () => updateState({ scheduled: [], delivered: [] }),
    listScheduledIds: async () => readState().scheduled.map(({ id }) => id),
    canScheduleExactly: async () => state.isExactAlarmAllowed,
    openExactAlarmSettings: async () =>
      updateState({ isExactAlarmAllowed: true }),
    subscribeToTaps: tapEmitter.subscribe,

    getPermission: () => state.permission,
    setPermission: permission => updateState({ permission }),
    setExactAlarmAllowed: isExactAlarmAllowed =>
      updateState({ isExactAlarmAllowed }),
    listScheduled: () => readState().scheduled,
    listDelivered: () => readState().delivered,
    tapNotification: id => {
      updateState({ delivered: omitId(readState().delivered, id) });
      tapEmitter.emit({ id });
    },
  };
};
