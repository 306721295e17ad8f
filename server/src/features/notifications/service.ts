import { createParameters } from '../../db/parameters.js';
import { prepareStatement } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import {
  buildManagerNotificationInsert,
  insertNotifications,
  type NewNotification,
} from './queries.js';

/** Notifies `recipients`, except the actor, of something that the actor did. */
export function notifyOtherUsers(
  { db, actor, now }: ActorContext,
  recipients: { userId: string }[],
  notification: NewNotification,
): Promise<void> {
  const userIds = recipients.map(({ userId }) => userId).filter(userId => userId !== actor.userId);
  return insertNotifications(db, userIds, notification, now);
}

/** Notifies the managers of the notification's park, except the actor. */
export async function notifyOtherManagers(context: ActorContext, notification: NewNotification) {
  const { values, bind } = createParameters();
  const sql = buildManagerNotificationInsert(context, notification, bind);
  await context.db.query(prepareStatement(sql), values);
}
