export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{countText}} unread',
  unreadCount: '{{countText}} unread',
  unread: 'Unread',
  allRead: 'You’re up to date',
  markAllRead: 'Mark all read',
  empty: {
    title: 'No notifications yet',
    message: 'Reminders, mentions and anything that needs your attention will appear here.',
  },
  alerts: {
    summaryTitle: '{{count}} new notifications',
    dueTitle_one: 'Due soon: {{title}}',
    dueTitle_other: '{{count}} checks are due soon',
    dueTime: 'Due {{time}}',
  },
  prompt: {
    title: 'Never miss a check',
    message: 'Get a reminder an hour before checks are due, even with no signal.',
    allow: 'Turn on alerts',
  },
  denied: {
    title: 'Alerts are off on this phone',
    message: 'Allow notifications for Pitchwarden in your phone’s settings to get reminders.',
  },
  settings: {
    phoneAlerts: 'Alerts on this phone',
    allowed: 'Allowed',
    reminders: 'Check reminders',
    remindersDescription: 'An hour before a check is due, even with no signal',
    activity: 'Other alerts',
    activityDescription: 'Mentions, assignments and other updates, while the app is open',
  },
} as const;
