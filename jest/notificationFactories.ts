export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    userId: 'user-1',
    kind: 'mention',
    targetType: 'job',
    targetId: 'job-1',
    parkId: 'park-1',
    moduleKey: 'maintenance',
    title: 'Dylan Morgan mentioned you',
    body: 'Replace the swing chain',
    dueAt: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  } as const;
}

export function buildNotificationPage(items = []) {
  return { items, nextCursor: null, unreadCount: items.filter(item => !item.read).length };
}
