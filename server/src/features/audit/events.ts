import { z } from 'zod';
import { prepareStatement } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';

export const auditActionSchema = z.enum([
  'created',
  'updated',
  'deleted',
  'completed',
  'skipped',
  'assigned',
  'closed',
  'reopened',
  'approved',
  'renewed',
  'invited',
  'removed',
  'left',
  'exported',
]);

export const auditEntityTypeSchema = z.enum([
  'organisation',
  'park',
  'member',
  'asset',
  'check_template',
  'closed_period',
  'task',
  'check_record',
  'incident',
  'job',
  'comment',
  'document',
  'risk_assessment',
  'training_record',
  'report',
  'spreadsheet',
]);

export interface AuditEventInput {
  action: z.output<typeof auditActionSchema>;
  entityType: z.output<typeof auditEntityTypeSchema>;
  entityId: string;
  /** The entity's name at the time, as a manager would recognise it. */
  entityLabel: string;
  /** Null for an event that concerns the whole organisation. */
  parkId: string | null;
  /** A sentence for the audit log that says what changed or why. */
  detail?: string;
}

/** Call in the transaction that makes the change. */
export async function recordAuditEvent({ db, actor, now }: ActorContext, event: AuditEventInput) {
  await db.query(
    prepareStatement(`INSERT INTO audit_events (org_id, park_id, actor_id, actor_name, action, entity_type,
       entity_id, entity_label, detail, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`),
    [
      actor.orgId,
      event.parkId,
      actor.userId,
      actor.displayName,
      event.action,
      event.entityType,
      event.entityId,
      event.entityLabel,
      event.detail,
      now,
    ],
  );
}
