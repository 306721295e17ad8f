import type { Notification } from '../api/generatedApi';
import type { StoreContext } from '../store/context';
import { getCacheKeyPrefix } from '../store/storageKeys';
import type { AppThunk } from '../store/store';
import { buildAlerts, getAlertId } from '../utils/alerts';
import { type Reminder, REMINDER_LEAD_MS } from '../utils/reminders';
import { enqueueOperation } from './storageQueue';

/** The reminders passed to the notifier, by id, including those since displayed or cancelled. */
type ReminderLog = Map<string, Reminder>;

/**
 * Runs `operation` after earlier ones and after `notifier.register`, then stores the log.
 * A failure is ignored, because the notification list holds every item regardless.
 */
function runNotifierOperation(
  operation: (context: StoreContext, log: ReminderLog) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    const { services, session, signal } = context;
    const { notifier, cacheStorage } = services;
    await enqueueOperation(cacheStorage, async () => {
      if (!session || signal.aborted) {
        return;
      }
      await notifier.register(session.token);
      const storageKey = `${getCacheKeyPrefix(session.userId, 'alerts')}reminders`;
      const stored: Reminder[] = JSON.parse((await cacheStorage.getItem(storageKey)) ?? '[]');
      const unexpired = stored.filter(({ triggerAt }) => triggerAt + REMINDER_LEAD_MS > Date.now());
      const log = new Map(unexpired.map(reminder => [reminder.id, reminder]));
      await operation(context, log);
      if (!signal.aborted) {
        await cacheStorage.setItem(storageKey, JSON.stringify([...log.values()]));
      }
    }).catch(() => {});
  };
}

/** Makes `reminders` the phone's only pending triggers. Unchanged ones are left as they are. */
export function replaceReminders(reminders: Reminder[]) {
  return runNotifierOperation(async ({ services: { notifier }, signal }, log) => {
    const plannedIds = new Set(reminders.map(reminder => reminder.id));
    const pendingIds = await notifier.listScheduledIds();
    await notifier.cancelScheduled(pendingIds.filter(id => !plannedIds.has(id)));

    for (const reminder of reminders) {
      const isUnchanged =
        pendingIds.includes(reminder.id) &&
        JSON.stringify(reminder) === JSON.stringify(log.get(reminder.id));
      if (!isUnchanged && reminder.triggerAt > Date.now() && !signal.aborted) {
        await notifier.schedule(reminder);
        log.set(reminder.id, reminder);
      }
    }
  });
}

/** Displays alerts for `notifications`, except the reminders that the phone scheduled itself. */
export function displayAlerts(notifications: Notification[]) {
  return runNotifierOperation(async ({ services: { notifier }, signal }, log) => {
    const unscheduled = notifications.filter(notification => !log.has(getAlertId(notification)));
    if (!signal.aborted) {
      await Promise.all(buildAlerts(unscheduled).map(alert => notifier.schedule(alert)));
    }
  });
}
