export function NotificationSync() {
  return null;
}
