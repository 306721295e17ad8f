import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { CheckTemplate, ListCheckTemplatesQuery, TemplateSettings } from './schemas.js';

/** $1 is the current time. */
const SELECT_TEMPLATES = `
  SELECT template.id, park_id, module_key, template.version, title, items, asset_ids, recurrence,
    recurrence_interval, due_times, starts_on, default_assignee_id, runs_during_closed_period,
    active, starter_key, template.created_at,
    (SELECT count(*) FROM assets WHERE id = ANY (asset_ids) AND active AND deleted_at IS NULL)
      AS active_asset_count,
    CASE WHEN due_after_horizon_at IS NOT NULL THEN coalesce(
      (SELECT min(due_at) FROM tasks
       WHERE template_id = template.id AND due_at > $1 AND status = 'open'),
      due_after_horizon_at
    ) END AS next_due_at
  FROM check_templates template
  JOIN check_template_versions version
    ON version.template_id = template.id AND version.version = template.version
  WHERE deleted_at IS NULL`;

export function findCheckTemplate(db: Database, id: string, now: Date) {
  return queryOptionalRow<CheckTemplate>(db, `${SELECT_TEMPLATES} AND id = $2`, [now, id]);
}

export function listCheckTemplates(
  db: Database,
  parkIds: string[],
  { moduleKey, cursor, limit }: ListCheckTemplatesQuery,
  now: Date,
) {
  return queryRows<CheckTemplate>(
    db,
    `${SELECT_TEMPLATES}
       AND park_id = ANY ($2)
       AND ($3::text IS NULL OR module_key = $3)
       AND ($4::text IS NULL OR (title, id) > ($4, $5))
     ORDER BY title, id
     LIMIT $6`,
    [now, parkIds, moduleKey, cursor?.sortKey, cursor?.id, limit + 1],
  );
}

/** Returns the park's templates that were copied from the starter library. */
export function listStarterCopies(db: Database, parkId: string, now: Date) {
  return queryRows<CheckTemplate>(
    db,
    `${SELECT_TEMPLATES} AND park_id = $2 AND starter_key IS NOT NULL
     ORDER BY template.created_at, id`,
    [now, parkId],
  );
}

/** Returns the key of each starter template that the park has a copy of. */
export async function listStarterKeys(db: Database, parkId: string): Promise<string[]> {
  const rows = await queryRows<{ starterKey: string }>(
    db,
    `SELECT DISTINCT starter_key FROM check_templates
     WHERE park_id = $1 AND starter_key IS NOT NULL AND deleted_at IS NULL`,
    [parkId],
  );
  return rows.map(row => row.starterKey);
}

/** Returns a module's templates, except those that check the whole park. */
export function listPerAssetTemplates(
  db: Database,
  { parkId, moduleKey }: Pick<CheckTemplate, 'parkId' | 'moduleKey'>,
  now: Date,
) {
  return queryRows<CheckTemplate>(
    db,
    `${SELECT_TEMPLATES} AND park_id = $2 AND module_key = $3 AND asset_ids <> '{}'`,
    [now, parkId, moduleKey],
  );
}

/** Values $1 to $11 of the insert and update statements. */
function getWriteValues(settings: TemplateSettings, now: Date): unknown[] {
  return [
    settings.title,
    JSON.stringify(settings.items),
    now,
    settings.assetIds,
    settings.recurrence,
    settings.recurrenceInterval,
    settings.dueTimes,
    settings.startsOn,
    settings.defaultAssigneeId,
    settings.runsDuringClosedPeriod,
    settings.active,
  ];
}

const SETTING_COLUMNS = `asset_ids, recurrence, recurrence_interval, due_times, starts_on,
  default_assignee_id, runs_during_closed_period, active`;

const INSERT_VERSION = `
  INSERT INTO check_template_versions (template_id, version, title, items, created_at)
  SELECT id, version, $1, $2, $3 FROM template`;

/** Inserts the template with its first version, and returns its id. */
export async function insertCheckTemplate(
  db: Database,
  template: TemplateSettings & Pick<CheckTemplate, 'parkId' | 'moduleKey' | 'starterKey'>,
  now: Date,
): Promise<string> {
  const { templateId } = await queryRow<{ templateId: string }>(
    db,
    `WITH template AS (
       INSERT INTO check_templates (created_at, ${SETTING_COLUMNS}, park_id, module_key, starter_key)
       VALUES ($3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       RETURNING id, version
     )
     ${INSERT_VERSION} RETURNING template_id`,
    [...getWriteValues(template, now), template.parkId, template.moduleKey, template.starterKey],
  );
  return templateId;
}

/** Stores `settings` as the template's next version. */
export async function insertNextVersion(
  db: Database,
  id: string,
  settings: TemplateSettings,
  now: Date,
): Promise<void> {
  await db.query(
    `WITH template AS (
       UPDATE check_templates
       SET version = version + 1, (${SETTING_COLUMNS}) = ($4, $5, $6, $7, $8, $9, $10, $11)
       WHERE id = $12
       RETURNING id, version
     )
     ${INSERT_VERSION}`,
    [...getWriteValues(settings, now), id],
  );
}

export async function markCheckTemplateDeleted(db: Database, id: string, now: Date) {
  await db.query('UPDATE check_templates SET deleted_at = $2 WHERE id = $1', [id, now]);
}
