import type { Bind } from '../../db/parameters.js';
import { type Database, prepareStatement, queryOptionalRow, queryRows } from '../../db/query.js';
import type { ActorContext, Session } from '../auth/actor.js';
import { type ListNotificationsQuery, MAX_UNREAD_COUNT, type Notification } from './schemas.js';

export interface NewNotification extends Pick<
  Notification,
  'kind' | 'targetType' | 'targetId' | 'parkId' | 'moduleKey' | 'title' | 'body'
> {
  dueAt?: Date;
  /** Identifies the event, such as `mention:<commentId>`. A user is notified once per key. */
  deduplicationKey: string;
}

export interface AddressedNotification extends NewNotification {
  userId: string;
}

const INSERT_INTO_NOTIFICATIONS = `
  INSERT INTO notifications (user_id, kind, target_type, target_id, park_id, module_key, title,
    body, due_at, deduplication_key, created_at)`;

const INSERT_FROM_JSON = `${INSERT_INTO_NOTIFICATIONS}
  SELECT *, $2 FROM json_to_recordset($1) AS items ("userId" uuid, kind text, "targetType" text,
    "targetId" uuid, "parkId" uuid, "moduleKey" text, title text, body text, "dueAt" timestamptz,
    "deduplicationKey" text)
  ON CONFLICT (user_id, deduplication_key)`;

/** Takes the values of `getViewerValues` as $1 and $2. */
const IS_VISIBLE = 'user_id = $1 AND (park_id IS NULL OR park_id = ANY ($2))';

function getViewerValues({ userId, actor }: Session) {
  return [userId, actor?.parkIds ?? []];
}

/** Skips each notification whose user already has its `deduplicationKey`. */
export async function insertNotificationBatch(
  db: Database,
  notifications: AddressedNotification[],
  now: Date,
): Promise<void> {
  if (notifications.length > 0) {
    await db.query(prepareStatement(`${INSERT_FROM_JSON} DO NOTHING`), [
      JSON.stringify(notifications),
      now,
    ]);
  }
}

/** Like `insertNotificationBatch`, but a repeated key replaces the earlier text and target. */
export async function upsertNotificationBatch(
  db: Database,
  notifications: AddressedNotification[],
  now: Date,
): Promise<void> {
  await db.query(
    `${INSERT_FROM_JSON} DO UPDATE
     SET (target_type, target_id, module_key, title, body) = (excluded.target_type,
       excluded.target_id, excluded.module_key, excluded.title, excluded.body)`,
    [JSON.stringify(notifications), now],
  );
}

/**
 * Returns a statement that notifies the managers of the notification's park, except the actor, if
 * the SQL `condition` holds.
 */
export function buildManagerNotificationInsert(
  { actor, now }: ActorContext,
  notification: NewNotification,
  bind: Bind,
  condition = 'true',
): string {
  const { kind, targetType, targetId, parkId, moduleKey, title, body, dueAt } = notification;
  const values = [kind, targetType, targetId, parkId, moduleKey, title, body, dueAt];
  return `${INSERT_INTO_NOTIFICATIONS}
    SELECT user_id, ${values.map(bind).join()}, ${bind(notification.deduplicationKey)}, ${bind(now)}
    FROM park_managers
    WHERE park_id = ${bind(parkId)} AND user_id <> ${bind(actor.userId)} AND ${condition}
    ON CONFLICT (user_id, deduplication_key) DO NOTHING`;
}

/** Notifies each of `userIds` of one event. */
export function insertNotifications(
  db: Database,
  userIds: string[],
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const notifications = userIds.map(userId => ({ ...notification, userId }));
  return insertNotificationBatch(db, notifications, now);
}

/** Returns up to `limit + 1` rows, newest first. Every row carries the same `unreadCount`. */
export function listNotifications(
  db: Database,
  session: Session,
  { cursor, limit }: ListNotificationsQuery,
) {
  return queryRows<Notification & { unreadCount: number }>(
    db,
    `SELECT *, (
       SELECT count(*) FROM (
         SELECT FROM notifications WHERE ${IS_VISIBLE} AND NOT read
         ORDER BY park_id LIMIT ${MAX_UNREAD_COUNT}
       ) AS unread
     ) AS unread_count
     FROM notifications
     WHERE ${IS_VISIBLE} AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
     ORDER BY created_at DESC, id DESC
     LIMIT $5`,
    [...getViewerValues(session), cursor?.sortKey, cursor?.id, limit + 1],
  );
}

export function updateReadState(db: Database, session: Session, id: string, isRead: boolean) {
  return queryOptionalRow<Notification>(
    db,
    `UPDATE notifications SET read = $4 WHERE ${IS_VISIBLE} AND id = $3 RETURNING *`,
    [...getViewerValues(session), id, isRead],
  );
}

/** Marks every visible notification, or only those about `targetId`. */
export async function markNotificationsRead(db: Database, session: Session, targetId?: string) {
  await db.query(
    `UPDATE notifications SET read = true
     WHERE ${IS_VISIBLE} AND NOT read AND ($3::uuid IS NULL OR target_id = $3)`,
    [...getViewerValues(session), targetId],
  );
}
