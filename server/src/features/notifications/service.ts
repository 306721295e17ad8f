import type { ActorContext } from '../auth/actor.js';
import { insertNotifications, type NewNotification } from './queries.js';

/** Notifies `recipients`, except the actor, of something that the actor did. */
export function notifyOtherUsers(
  { db, actor, now }: ActorContext,
  recipients: { userId: string }[],
  notification: NewNotification,
): Promise<void> {
  const userIds = recipients.map(({ userId }) => userId).filter(userId => userId !== actor.userId);
  return insertNotifications(db, userIds, notification, now);
}
