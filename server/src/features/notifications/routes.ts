import { createNotFoundError } from '../../http/errors.js';
import { toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listNotifications, markNotificationsRead, updateReadState } from './queries.js';
import {
  listNotificationsQuerySchema,
  markReadBodySchema,
  notificationPageSchema,
  notificationSchema,
  updateNotificationBodySchema,
} from './schemas.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List your notifications, newest first',
    tags: ['Notifications'],
    access: 'user',
    query: listNotificationsQuerySchema,
    response: notificationPageSchema,
    async handler({ db, session, query }) {
      const rows = await listNotifications(db, session, query);
      const page = toPage(rows, query.limit, row => row.createdAt);
      return { ...page, unreadCount: rows[0]?.unreadCount ?? 0 };
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/notifications/:id',
    operationId: 'updateNotification',
    summary: 'Mark a notification as read or unread',
    tags: ['Notifications'],
    access: 'user',
    params: idParamsSchema,
    body: updateNotificationBodySchema,
    response: notificationSchema,
    async handler({ db, session, params, body }) {
      const notification = await updateReadState(db, session, params.id, body.read);
      if (!notification) {
        throw createNotFoundError('notification');
      }
      return notification;
    },
  }),

  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark all of your notifications, or those about one record, as read',
    tags: ['Notifications'],
    access: 'user',
    body: markReadBodySchema,
    handler: ({ db, session, body }) => markNotificationsRead(db, session, body.targetId),
  }),
];
