import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  idSchema,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

export const MAX_UNREAD_COUNT = 100;

const notificationKindSchema = z
  .enum([
    'due',
    'overdue',
    'expiry',
    'mention',
    'assignment',
    'incident',
    'failed_check',
    'support_reply',
  ])
  .meta({ id: 'NotificationKind' });

const notificationTargetTypeSchema = z.enum([
  'task',
  'task_list',
  'check_record',
  'incident',
  'job',
  'document',
  'risk_assessment',
  'training_record',
  'support_ticket',
]);

export const notificationSchema = z
  .object({
    id: storedIdSchema,
    userId: storedIdSchema,
    kind: notificationKindSchema,
    targetType: notificationTargetTypeSchema,
    targetId: storedIdSchema.describe('For `task_list`, the id of the park.'),
    parkId: storedIdSchema.nullable(),
    moduleKey: moduleKeySchema.or(z.null()),
    title: z.string(),
    body: z.string(),
    dueAt: timestampSchema.nullable().describe('Set for the kinds `due` and `overdue`.'),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int().describe(`Counting stops at ${MAX_UNREAD_COUNT}.`),
});

export const listNotificationsQuerySchema = createPageQuerySchema(timestampInputSchema);

export const updateNotificationBodySchema = z.object({ read: z.boolean() });

export const markReadBodySchema = z.object({
  targetId: idSchema.optional().describe('Marks only the notifications about this record.'),
});

export type Notification = z.input<typeof notificationSchema>;
export type ListNotificationsQuery = z.output<typeof listNotificationsQuerySchema>;
