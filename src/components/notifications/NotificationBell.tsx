export function NotificationBell(_props: { color?: 'foreground' | 'on-brand' }) {
  return null;
}
