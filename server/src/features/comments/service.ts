import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireCreatorOrManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { notifyMentionedMembers, requireMentionedMembers, toMention } from './mentions.js';
import { type CommentParent, requireWritableParent } from './parents.js';
import {
  countComments,
  findComment,
  getCommentByClientId,
  insertComment,
  markCommentDeleted,
  saveComment,
} from './queries.js';
import type { Comment, CreateCommentBody, UpdateCommentBody } from './schemas.js';

/** Equal to the largest page size, so that one request can read a whole thread. */
const MAX_THREAD_LENGTH = 500;

function auditComment(
  context: ActorContext,
  commentId: string,
  { parkId, label }: CommentParent,
  action: AuditEventInput['action'],
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'comment',
    entityId: commentId,
    entityLabel: label,
    parkId,
  });
}

async function requireWritableComment(context: ActorContext, commentId: string) {
  const comment = await findComment(context.db, commentId);
  if (!comment) {
    throw createNotFoundError('comment');
  }
  return { comment, parent: await requireWritableParent(context, comment) };
}

/** A repeated `clientId` returns the existing comment and changes nothing. */
export async function createComment(
  context: ActorContext,
  { mentionIds, clientId = randomUUID(), ...fields }: CreateCommentBody,
): Promise<{ comment: Comment; isCreated: boolean }> {
  const parent = await requireWritableParent(context, fields);
  const members = await requireMentionedMembers(context.db, parent.parkId, mentionIds);
  const mentions = members.map(toMention);
  const comment = await insertComment(context, { ...fields, mentions, clientId });
  if (!comment) {
    return { comment: await getCommentByClientId(context, clientId), isCreated: false };
  }
  if ((await countComments(context.db, comment.parentId)) > MAX_THREAD_LENGTH) {
    throw createFieldError('body', `A thread holds up to ${MAX_THREAD_LENGTH} comments.`);
  }
  await auditComment(context, comment.id, parent, 'created');
  await notifyMentionedMembers(context, comment, parent, members);
  return { comment, isCreated: true };
}

export async function updateComment(
  context: ActorContext,
  commentId: string,
  { body, mentionIds }: UpdateCommentBody,
): Promise<Comment> {
  const { db, actor, now } = context;
  const { comment, parent } = await requireWritableComment(context, commentId);
  if (comment.authorId !== actor.userId) {
    throw new ApiError('forbidden', 'Only the person who wrote a comment can edit it.');
  }
  const members = await requireMentionedMembers(db, parent.parkId, mentionIds);
  const mentions = mentionIds ? members.map(toMention) : comment.mentions;
  const editedComment = { ...comment, body, mentions, editedAt: now };
  await saveComment(db, editedComment);
  await auditComment(context, commentId, parent, 'updated');
  await notifyMentionedMembers(context, editedComment, parent, members);
  return editedComment;
}

export async function deleteComment(context: ActorContext, commentId: string): Promise<void> {
  const { comment, parent } = await requireWritableComment(context, commentId);
  requireCreatorOrManager(context.actor, comment.authorId);
  await markCommentDeleted(context, commentId);
  await auditComment(context, commentId, parent, 'deleted');
}
