import { millisecondsInHour } from 'date-fns/constants';
import type { Notification } from '../api/generatedApi';
import { t } from '../i18n';
import type { NotifierItem, NotifierMessage } from '../services/Notifier';

/** An older notification appears in the list and on the bell, but raises no alert. */
const MAX_ALERT_AGE_MS = millisecondsInHour;
const MAX_SEPARATE_ALERT_COUNT = 3;

export type NotificationTarget = Pick<
  Notification,
  'kind' | 'targetType' | 'targetId' | 'parkId' | 'dueAt'
>;

export function getReminderId({ parkId, dueAt }: Pick<Notification, 'parkId' | 'dueAt'>): string {
  return `reminder:${parkId}:${dueAt}`;
}

/** The server's reminder has the same alert id as the one that the phone schedules. */
export function getAlertId(notification: Notification): string {
  return notification.kind === 'due' ? getReminderId(notification) : notification.id;
}

export function encodeAlertTarget({
  kind,
  targetType,
  targetId,
  parkId,
  dueAt,
}: NotificationTarget) {
  return { target: JSON.stringify({ kind, targetType, targetId, parkId, dueAt }) };
}

/** Returns undefined for a summary alert. */
export function decodeAlertTarget({ data }: NotifierMessage): NotificationTarget | undefined {
  return data.target ? JSON.parse(data.target) : undefined;
}

/** Returns the recent, unread items of `current` that `previous` lacks. */
export function findNewNotifications(
  current: Notification[],
  previous: Notification[],
  now: Date,
): Notification[] {
  const previousIds = new Set(previous.map(notification => notification.id));
  return current.filter(
    ({ id, read, createdAt }) =>
      !read && !previousIds.has(id) && now.getTime() - Date.parse(createdAt) < MAX_ALERT_AGE_MS,
  );
}

/** Returns an alert for each of `notifications` (newest first), or one summary if there are many. */
export function buildAlerts(notifications: Notification[]): NotifierItem[] {
  if (notifications.length > MAX_SEPARATE_ALERT_COUNT) {
    const titles = notifications.slice(0, MAX_SEPARATE_ALERT_COUNT).map(({ title }) => title);
    const title = t('notifications.alerts.summaryTitle', { count: notifications.length });
    return [{ id: 'summary', title, body: titles.join(' · '), data: {} }];
  }
  return notifications.map(notification => ({
    id: getAlertId(notification),
    title: notification.title,
    body: notification.body,
    data: encodeAlertTarget(notification),
  }));
}
