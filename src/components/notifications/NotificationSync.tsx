import { useLatestNotifications } from '../../hooks/useLatestNotifications';
import { useAlertTaps } from './useAlertTaps';
import { useIncomingAlerts } from './useIncomingAlerts';
import { useScheduledReminders } from './useScheduledReminders';

/** Drives the phone's alerts. Mount it after the navigator, so that a launch tap can navigate. */
export function NotificationSync() {
  const notifications = useLatestNotifications()?.items;
  useScheduledReminders();
  useIncomingAlerts(notifications);
  useAlertTaps(notifications);
  return null;
}
