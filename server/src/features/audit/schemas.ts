import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  idSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';
import { auditActionSchema, auditEntityTypeSchema } from './events.js';

export const auditEventSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema.nullable(),
    parkName: z.string().nullable(),
    actorId: storedIdSchema,
    actorName: z.string(),
    action: auditActionSchema,
    actionText: z.string().describe('Forms a sentence between `actorName` and `entityLabel`.'),
    entityType: auditEntityTypeSchema,
    entityId: storedIdSchema,
    entityLabel: z.string(),
    detail: z.string().nullable(),
    isFailedCheck: z.boolean().describe('True for the sign-off of a check with a failed answer.'),
    target: z
      .object({
        type: auditEntityTypeSchema,
        id: storedIdSchema,
        moduleKey: moduleKeySchema.optional(),
      })
      .nullable()
      .describe('The record that shows the entity. Null if it no longer exists.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });

export const auditActorSchema = z
  .object({ id: storedIdSchema, displayName: z.string(), isRemoved: z.boolean() })
  .meta({ id: 'AuditActor' });

export const listAuditEventsQuerySchema = createPageQuerySchema(
  z.object({ createdAt: timestampInputSchema, sequenceNumber: z.int() }),
).extend({
  parkId: idSchema.optional(),
  actorId: idSchema.optional(),
  action: auditActionSchema.optional(),
});

export const listAuditActorsQuerySchema = createPageQuerySchema(createTextSchema('name')).extend({
  search: searchWordsSchema,
});

export type AuditEvent = z.input<typeof auditEventSchema>;
export type AuditActor = z.input<typeof auditActorSchema>;
export type ListAuditActorsQuery = z.output<typeof listAuditActorsQuerySchema>;
export type ListAuditEventsQuery = z.output<typeof listAuditEventsQuerySchema>;
