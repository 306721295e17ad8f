import { type Database, prepareStatement, queryOptionalRow } from '../../db/query.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import type { Task } from '../tasks/schemas.js';

export type SubmittedTask = Pick<
  Task,
  | 'parkId'
  | 'moduleKey'
  | 'templateId'
  | 'templateVersion'
  | 'assetId'
  | 'assetName'
  | 'title'
  | 'availableAt'
  | 'dueAt'
  | 'completedAt'
  | 'completedByName'
> & { changedXid: string };

interface AnsweredVersion {
  /** Null if the requested version does not exist, and for a one-off task. */
  answeredVersion: { version: number; title: string; items: CheckItem[] } | null;
}

/** Returns the task, whatever its status. `version` defaults to the task's own. */
export function findTaskWithVersion(db: Database, taskId: string, version?: number) {
  return queryOptionalRow<SubmittedTask & AnsweredVersion>(
    db,
    prepareStatement(`SELECT park_id, module_key, template_id, template_version, asset_id, title,
       available_at, due_at, completed_at, completed_by_name, changed_xid,
       (SELECT name FROM assets WHERE id = asset_id) AS asset_name,
       (SELECT to_json(versions) FROM check_template_versions AS versions
        WHERE template_id = tasks.template_id AND version = coalesce($2, tasks.template_version))
         AS answered_version
     FROM tasks WHERE id = $1`),
    [taskId, version],
  );
}

/** Also returns a deleted template. `version` defaults to its latest. */
export function findTemplateWithVersion(db: Database, templateId: string, version?: number) {
  return queryOptionalRow<Pick<Task, 'parkId' | 'moduleKey'> & AnsweredVersion>(
    db,
    prepareStatement(`SELECT park_id, module_key,
       (SELECT to_json(versions) FROM check_template_versions AS versions
        WHERE template_id = templates.id AND version = coalesce($2, templates.version))
         AS answered_version
     FROM check_templates AS templates WHERE id = $1`),
    [templateId, version],
  );
}

/** Also returns a deleted asset, which a phone may have checked while it was offline. */
export function findParkAsset(db: Database, assetId: string, parkId: string) {
  return queryOptionalRow<{ name: string }>(
    db,
    prepareStatement('SELECT name FROM assets WHERE id = $1 AND park_id = $2'),
    [assetId, parkId],
  );
}
