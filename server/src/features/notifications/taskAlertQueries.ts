import { type Database, queryRows } from '../../db/query.js';
import type { ModuleKey } from '../modules/moduleKeys.js';

export type TaskAlertKind = 'due' | 'overdue';

/** The tasks of one park that share a due time. */
interface TaskGroup {
  parkId: string;
  dueAt: Date;
}

/** The open tasks of a group that concern one user. */
export interface RecipientTaskGroup extends TaskGroup {
  userId: string;
  parkName: string;
  taskCount: number;
  /** Distinct, in alphabetical order. */
  titles: string[];
  /** Null if the tasks belong to several modules. */
  moduleKey: ModuleKey | null;
  /** Both describe the only task when `taskCount` is 1. */
  taskId: string;
  assetName: string | null;
}

/** In `isReady`, $1 is the current time. */
const SQL_BY_KIND = {
  due: {
    sentColumn: 'is_reminder_sent',
    isReady: "NOT is_reminder_sent AND due_at BETWEEN $1 AND $1::timestamptz + interval '1 hour'",
    recipientView: 'park_recipients',
    isRecipient: 'coalesce(member_id = assignee_id, is_assigned)',
  },
  overdue: {
    sentColumn: 'is_overdue_alert_sent',
    isReady: 'due_at < $1',
    recipientView: 'park_managers',
    isRecipient: 'true',
  },
};

/** Marks up to `limit` tasks as notified for `kind`, and returns their groups. */
export function claimTaskGroups(db: Database, kind: TaskAlertKind, now: Date, limit: number) {
  const { sentColumn, isReady } = SQL_BY_KIND[kind];
  return queryRows<TaskGroup>(
    db,
    `WITH claimed AS (
       UPDATE tasks SET ${sentColumn} = true
       WHERE id = ANY (ARRAY(
         SELECT id FROM tasks
         WHERE status = 'open' AND NOT is_overdue_alert_sent AND ${isReady}
         ORDER BY due_at
         LIMIT $2
         FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING park_id, due_at
     )
     SELECT DISTINCT * FROM claimed`,
    [now, limit],
  );
}

/** Covers every open task of `groups`, including those claimed by another batch. */
export function listRecipientTaskGroups(db: Database, kind: TaskAlertKind, groups: TaskGroup[]) {
  const { recipientView, isRecipient } = SQL_BY_KIND[kind];
  // Without MATERIALIZED, each task is joined to every member of its organisation before filtering.
  return queryRows<RecipientTaskGroup>(
    db,
    `WITH recipients AS MATERIALIZED (SELECT * FROM ${recipientView} WHERE park_id = ANY ($2))
     SELECT user_id, parks.id AS park_id, parks.name AS park_name, due_at,
       count(*) AS task_count,
       array_agg(DISTINCT title ORDER BY title) AS titles,
       CASE WHEN count(DISTINCT tasks.module_key) = 1 THEN min(tasks.module_key) END AS module_key,
       min(tasks.id::text) AS task_id,
       min(assets.name) AS asset_name
     FROM json_to_recordset($1) AS groups ("parkId" uuid, "dueAt" timestamptz)
     JOIN tasks ON (tasks.park_id, due_at) = ("parkId", "dueAt") AND tasks.status = 'open'
     JOIN parks ON parks.id = tasks.park_id
     JOIN recipients ON recipients.park_id = tasks.park_id AND ${isRecipient}
     LEFT JOIN assets ON assets.id = tasks.asset_id
     GROUP BY user_id, parks.id, due_at
     -- A fixed order keeps the upserts of two processes from deadlocking.
     ORDER BY user_id, parks.id, due_at`,
    [JSON.stringify(groups), groups.map(group => group.parkId)],
  );
}
