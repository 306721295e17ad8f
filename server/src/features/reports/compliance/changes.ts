import { type Database, queryRows } from '../../../db/query.js';
import { addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable } from '../../../pdf/table.js';
import { formatDateAtTime } from '../../../utils/time.js';
import type { AuditEvent } from '../../audit/schemas.js';
import { describeAuditEvent } from '../../audit/sentences.js';
import { MODULE_NAMES } from '../../modules/moduleKeys.js';
import { getReportScopeValues, IS_IN_SCOPE, type ReportScope } from '../scope.js';
import { IS_CERTIFICATE_IN_SCOPE } from './certificates.js';

function listChanges(db: Database, scope: ReportScope) {
  // A park's event names the modules that it switched on or off.
  const moduleName = scope.moduleKey ? MODULE_NAMES[scope.moduleKey] : '';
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
         WHEN 'park' THEN created_at < $5 AND strpos(detail, $6) > 0
         WHEN 'document' THEN (
           SELECT ${IS_CERTIFICATE_IN_SCOPE} FROM documents AS document WHERE id = entity_id)
       END
     ORDER BY created_at, sequence_number`,
    [...getReportScopeValues(scope), moduleName],
  );
}

/** Adds the edits and deletions that change what fell due or which certificates are listed. */
export async function addChanges(
  layout: PageLayout,
  db: Database,
  scope: ReportScope,
): Promise<void> {
  const events = await listChanges(db, scope);
  if (events.length === 0) {
    return;
  }
  addHeading(layout, 'Changes to checks, assets and certificates');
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
