import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import type { Comment, ListCommentsQuery } from './schemas.js';

type NewComment = Pick<Comment, 'parentType' | 'parentId' | 'body' | 'mentions' | 'clientId'>;

/** Returns up to `limit + 1` rows, oldest first. */
export function listComments(db: Database, { parentId, cursor, limit }: ListCommentsQuery) {
  return queryRows<Comment & { sequenceNumber: number }>(
    db,
    `SELECT * FROM comments
     WHERE parent_id = $1 AND deleted_at IS NULL AND sequence_number > $2
     ORDER BY sequence_number
     LIMIT $3`,
    [parentId, cursor?.sortKey ?? 0, limit + 1],
  );
}

export async function countComments(db: Database, parentId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    'SELECT count(*) FROM comments WHERE parent_id = $1 AND deleted_at IS NULL',
    [parentId],
  );
  return count;
}

export function findComment(db: Database, commentId: string) {
  return queryOptionalRow<Comment>(
    db,
    'SELECT * FROM comments WHERE id = $1 AND deleted_at IS NULL',
    [commentId],
  );
}

/** Also returns a deleted comment, so that a replay is acknowledged. */
export function getCommentByClientId({ db, actor }: ActorContext, clientId: string) {
  return queryRow<Comment>(db, 'SELECT * FROM comments WHERE author_id = $1 AND client_id = $2', [
    actor.userId,
    clientId,
  ]);
}

/** Returns undefined if the actor has already used `comment.clientId`. */
export function insertComment({ db, actor, now }: ActorContext, comment: NewComment) {
  return queryOptionalRow<Comment>(
    db,
    `INSERT INTO comments (parent_type, parent_id, body, mentions, client_id, author_id,
       author_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (author_id, client_id) DO NOTHING
     RETURNING *`,
    [
      comment.parentType,
      comment.parentId,
      comment.body,
      JSON.stringify(comment.mentions),
      comment.clientId,
      actor.userId,
      actor.displayName,
      now,
    ],
  );
}

export async function saveComment(db: Database, { id, body, mentions, editedAt }: Comment) {
  await db.query('UPDATE comments SET body = $2, mentions = $3, edited_at = $4 WHERE id = $1', [
    id,
    body,
    JSON.stringify(mentions),
    editedAt,
  ]);
}

export async function markCommentDeleted({ db, now }: ActorContext, commentId: string) {
  await db.query('UPDATE comments SET deleted_at = $2 WHERE id = $1', [commentId, now]);
}
