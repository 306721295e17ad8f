import { type Database, queryRows } from '../../../db/query.js';
import { addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable } from '../../../pdf/table.js';
import { formatDateAtTime } from '../../../utils/time.js';
import type { AuditEvent } from '../../audit/schemas.js';
import { describeAuditEvent } from '../../audit/sentences.js';
import { getReportScopeValues, IS_IN_SCOPE, type ReportScope } from '../scope.js';

function listScheduleChanges(db: Database, scope: ReportScope) {
  return queryRows<Omit<AuditEvent, 'actionText' | 'parkName' | 'target'>>(
    db,
    `SELECT * FROM audit_events
     WHERE park_id = $1 AND created_at >= $4 AND action IN ('updated', 'deleted')
       AND CASE entity_type
         WHEN 'task' THEN (
           SELECT created_at < $5 OR (due_at >= $4 AND due_at < $5) FROM tasks
           WHERE id = entity_id AND ${IS_IN_SCOPE})
         WHEN 'check_template' THEN created_at < $5 AND (
           SELECT CASE WHEN $3 IS NULL THEN coalesce(module_key = $2, true) ELSE EXISTS (
             SELECT FROM tasks WHERE template_id = entity_id AND due_at >= $4 AND asset_id = $3) END
           FROM check_templates WHERE id = entity_id)
         WHEN 'asset' THEN created_at < $5 AND (
           SELECT coalesce(id = $3, module_key = $2, true) FROM assets WHERE id = entity_id)
       END
     ORDER BY created_at, sequence_number`,
    getReportScopeValues(scope),
  );
}

/** Adds the edits and deletions of checks, assets and one-off tasks, which change what falls due. */
export async function addScheduleChanges(
  layout: PageLayout,
  db: Database,
  scope: ReportScope,
): Promise<void> {
  const events = await listScheduleChanges(db, scope);
  if (events.length === 0) {
    return;
  }
  addHeading(layout, 'Changes to checks and assets');
  await addTable(layout, {
    isDense: true,
    columns: [{ title: 'When', width: 107 }, { title: 'Change' }],
    items: events,
    toRow(event) {
      const { actionText, entityLabel } = describeAuditEvent(event);
      return {
        tone: event.action === 'deleted' ? 'warning' : undefined,
        cells: [
          formatDateAtTime(event.createdAt),
          `${event.actorName} ${actionText} “${entityLabel}”. ${event.detail ?? ''}`,
        ],
      };
    },
  });
}
