import { type Database, queryRows } from '../../../db/query.js';
import { addCaption, addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable } from '../../../pdf/table.js';
import { MODULE_NAMES, type ModuleKey } from '../../modules/moduleKeys.js';
import type { ReportScope } from '../scope.js';

const REASON_NAMES = {
  module_off: 'Module switched off',
  paused: 'Paused',
  out_of_service: 'Out of service',
};

interface StoppedCheck {
  name: string;
  moduleKey: ModuleKey;
  reason: keyof typeof REASON_NAMES;
}

function listStoppedChecks(db: Database, { parkId, moduleKey, assetId }: ReportScope) {
  return queryRows<StoppedCheck>(
    db,
    `SELECT CASE WHEN active THEN 'module_off' ELSE 'paused' END AS reason, module_key,
       (SELECT title FROM check_template_versions WHERE template_id = templates.id
        ORDER BY version DESC LIMIT 1) AS name
     FROM check_templates AS templates JOIN parks ON parks.id = park_id
     WHERE park_id = $1 AND templates.deleted_at IS NULL
       AND NOT (active AND module_key = ANY (enabled_modules))
       AND CASE WHEN $3::uuid IS NULL THEN coalesce(module_key = $2, true)
         ELSE $3 = ANY (asset_ids) END
     UNION ALL
     SELECT 'out_of_service', module_key, name FROM assets
     WHERE park_id = $1 AND deleted_at IS NULL AND NOT active
       AND coalesce(id = $3, module_key = $2, true)
     ORDER BY module_key, reason, name`,
    [parkId, moduleKey, assetId],
  );
}

/** Adds the templates and assets that generate no tasks now, however long ago they stopped. */
export async function addStoppedChecks(
  layout: PageLayout,
  db: Database,
  scope: ReportScope,
): Promise<void> {
  const checks = await listStoppedChecks(db, scope);
  if (checks.length === 0) {
    return;
  }
  addHeading(layout, 'Not being checked today');
  addCaption(
    layout,
    'Nothing falls due for these while they are stopped, so the score leaves that time out.',
  );
  await addTable(layout, {
    isDense: true,
    columns: [
      { title: 'Check or asset' },
      { title: 'Module', width: 110 },
      { title: 'Why', width: 110 },
    ],
    items: checks,
    toRow: ({ name, moduleKey, reason }) => ({
      cells: [
        name,
        MODULE_NAMES[moduleKey],
        { text: REASON_NAMES[reason], tone: 'warning', isBold: true },
      ],
    }),
  });
}
