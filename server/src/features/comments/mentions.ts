import type { Database } from '../../db/query.js';
import { createFieldError } from '../../http/errors.js';
import type { ActorContext } from '../auth/actor.js';
import { listMembersWithParkAccess } from '../members/queries.js';
import type { Member } from '../members/schemas.js';
import { notifyOtherUsers } from '../notifications/service.js';
import type { CommentParent } from './parents.js';
import type { Comment, Mention } from './schemas.js';

/** Returns the members in `mentionIds`, or throws a 422 unless all can access `parkId`. */
export async function requireMentionedMembers(
  db: Database,
  parkId: string,
  mentionIds: string[] = [],
): Promise<Member[]> {
  if (mentionIds.length === 0) {
    return [];
  }
  const members = await listMembersWithParkAccess(db, parkId, mentionIds);
  if (members.length !== new Set(mentionIds).size) {
    throw createFieldError('mentionIds', 'You can only mention people who work at this park.');
  }
  return members;
}

export function toMention({ id, displayName }: Member): Mention {
  return { memberId: id, displayName };
}

/** Omits the comment's text, which would outlive an edit or deletion and show on a lock screen. */
export async function notifyMentionedMembers(
  context: ActorContext,
  comment: Comment,
  parent: CommentParent,
  members: Member[],
): Promise<void> {
  await notifyOtherUsers(context, members, {
    kind: 'mention',
    targetType: comment.parentType,
    targetId: comment.parentId,
    parkId: parent.parkId,
    moduleKey: parent.moduleKey,
    title: `${context.actor.displayName} mentioned you`,
    body: parent.label,
    deduplicationKey: `mention:${comment.id}`,
  });
}
