import {
  isLongSitId,
  isMissedDayId,
  planLongSitReminder,
  planMissedDayReminders,
} from './reminderPlan';

/**
 * Returns `scheduleReminders(platform, {settings, session})`, which makes the
 * system's pending reminders match the plan and resolves to whether they are
 * exact. It skips those that it has already set. Calls must not overlap.
 */
export const createReminderScheduler = () => {
  const triggerKeys = new Map();

  return async (platform, { settings, session }) => {
    const { notifications } = platform;
    const isExact = await notifications.canScheduleExactly();
    const pendingIds = await notifications.listScheduledIds();

    const applyPlan = async (plan, isOwnId) => {
      const upcoming = plan.notifications.filter(
        ({ timestamp }) => timestamp > Date.now(),
      );
      const staleIds = pendingIds.filter(
        id => isOwnId(id) && !upcoming.some(item => item.id === id),
      );
      for (const id of new Set([...plan.obsoleteIds, ...staleIds])) {
        await notifications.cancel(id);
      }
      for (const notification of upcoming) {
        const { id, timestamp } = notification;
        const triggerKey = `${timestamp}:${isExact}`;
        if (!pendingIds.includes(id) || triggerKeys.get(id) !== triggerKey) {
          await notifications.schedule(notification);
          triggerKeys.set(id, triggerKey);
        }
      }
    };

    await applyPlan(planLongSitReminder(settings, session), isLongSitId);
    await applyPlan(
      await planMissedDayReminders(platform, settings),
      isMissedDayId,
    );
    return isExact;
  };
};
