import type { Database } from '../../db/query.js';
import type { ModuleKey } from '../modules/moduleKeys.js';
import type { NotificationKind, NotificationTargetType } from './schemas.js';

export interface NewNotification {
  kind: NotificationKind;
  targetType: NotificationTargetType;
  /** For `task_list`, the id of the park. */
  targetId: string;
  parkId: string | null;
  moduleKey: ModuleKey | null;
  title: string;
  body: string;
  /** Identifies the event, such as `mention:<commentId>`. A user is notified once per key. */
  deduplicationKey: string;
}

export async function insertNotifications(
  db: Database,
  userIds: string[],
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const { kind, targetType, targetId, parkId, moduleKey, title, body, deduplicationKey } =
    notification;
  await db.query(
    `INSERT INTO notifications (user_id, kind, target_type, target_id, park_id, module_key, title,
       body, deduplication_key, created_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8, $9, $10
     ON CONFLICT (user_id, deduplication_key) DO NOTHING`,
    [userIds, kind, targetType, targetId, parkId, moduleKey, title, body, deduplicationKey, now],
  );
}
