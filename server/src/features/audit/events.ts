import { z } from 'zod';
import { createParameters, type Bind } from '../../db/parameters.js';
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

/** Returns a statement that records `event` if the SQL `condition` holds. */
export function buildAuditInsert(
  { actor, now }: ActorContext,
  event: AuditEventInput,
  bind: Bind,
  condition = 'true',
): string {
  return `INSERT INTO audit_events (org_id, park_id, actor_id, actor_name, action, entity_type,
      entity_id, entity_label, detail, created_at)
    SELECT ${bind(actor.orgId)}, ${bind(event.parkId)}, ${bind(actor.userId)},
      ${bind(actor.displayName)}, ${bind(event.action)}, ${bind(event.entityType)},
      ${bind(event.entityId)}, ${bind(event.entityLabel)}, ${bind(event.detail)}, ${bind(now)}
    WHERE ${condition}`;
}

/** Call in the transaction that makes the change. */
export async function recordAuditEvent(context: ActorContext, event: AuditEventInput) {
  const { values, bind } = createParameters();
  await context.db.query(prepareStatement(buildAuditInsert(context, event, bind)), values);
}
