import { z } from 'zod';

export const notificationKindSchema = z.enum([
  'due',
  'overdue',
  'expiry',
  'mention',
  'assignment',
  'incident',
  'failed_check',
  'support_reply',
]);

export const notificationTargetTypeSchema = z.enum([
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

export type NotificationKind = z.output<typeof notificationKindSchema>;
export type NotificationTargetType = z.output<typeof notificationTargetTypeSchema>;
