import { type Database, queryRows } from '../../db/query.js';
import type { Recurrence } from '../checkTemplates/schemas.js';
import type { Schedule } from './occurrences.js';

export interface TemplateSchedule extends Omit<Schedule, 'recurrence'> {
  id: string;
  version: number;
  recurrence: Recurrence;
  /**
   * One entry for each task of an occurrence: the assets in service, or a single null for a
   * park-wide check. Empty if the template, its module or its park is stopped.
   */
  taskAssetIds: (string | null)[];
}

/**
 * Serialises changes to a park's schedule until the transaction ends. The lock mode does not
 * block inserts that reference the park.
 */
export async function lockParkSchedule(db: Database, parkId: string): Promise<void> {
  await db.query('SELECT FROM parks WHERE id = $1 FOR NO KEY UPDATE', [parkId]);
}

/** Returns `templateIds`, deleted or not, or by default every undeleted template of the park. */
export function listTemplateSchedules(db: Database, parkId: string, templateIds?: string[]) {
  return queryRows<TemplateSchedule>(
    db,
    `SELECT template.id, version, recurrence, recurrence_interval, due_times, starts_on,
       carried_over_on, template.created_at,
       CASE
         WHEN NOT template.active OR template.deleted_at IS NOT NULL
           OR park.deleted_at IS NOT NULL OR module_key <> ALL (park.enabled_modules) THEN '{}'
         WHEN asset_ids = '{}' THEN '{NULL}'
         ELSE ARRAY(
           SELECT id FROM assets WHERE id = ANY (asset_ids) AND active AND deleted_at IS NULL)
       END AS task_asset_ids,
       ARRAY(
         SELECT json_build_object('startsOn', starts_on, 'endsOn', ends_on)
         FROM closed_periods
         WHERE park_id = $1 AND deleted_at IS NULL AND NOT template.runs_during_closed_period
       ) AS closed_periods
     FROM check_templates template
     JOIN parks park ON park.id = template.park_id
     WHERE park_id = $1 AND coalesce(template.id = ANY ($2), template.deleted_at IS NULL)`,
    [parkId, templateIds],
  );
}

export async function listScheduledParkIds(db: Database): Promise<string[]> {
  const parks = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM parks
     WHERE deleted_at IS NULL
       AND id IN (SELECT park_id FROM check_templates WHERE active AND deleted_at IS NULL)
       AND org_id IN (SELECT id FROM organisations WHERE closed_at IS NULL)`,
  );
  return parks.map(park => park.id);
}

export async function updateDueAfterHorizon(
  db: Database,
  templates: { templateId: string; dueAfterHorizonAt: Date | null }[],
): Promise<void> {
  await db.query(
    `UPDATE check_templates template SET due_after_horizon_at = input.due_at
     FROM unnest($1::uuid[], $2::timestamptz[]) AS input (id, due_at)
     WHERE template.id = input.id AND due_after_horizon_at IS DISTINCT FROM input.due_at`,
    [
      templates.map(template => template.templateId),
      templates.map(template => template.dueAfterHorizonAt),
    ],
  );
}

export async function updateCarriedOverOn(db: Database, templateIds: string[], date: string) {
  await db.query('UPDATE check_templates SET carried_over_on = $2 WHERE id = ANY ($1)', [
    templateIds,
    date,
  ]);
}
