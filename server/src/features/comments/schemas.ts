import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  storedIdSchema,
  timestampSchema,
} from '../../http/schemas.js';

const MAX_MENTION_COUNT = 50;

const parentReferenceSchema = z.object({
  parentType: z.enum(['job', 'incident']).meta({ id: 'CommentParentType' }),
  parentId: idSchema,
});

const mentionSchema = z
  .object({ memberId: storedIdSchema, displayName: z.string() })
  .meta({ id: 'Mention' });

export const commentSchema = parentReferenceSchema
  .extend({
    id: storedIdSchema,
    authorId: storedIdSchema,
    authorName: z.string(),
    body: z.string(),
    mentions: z.array(mentionSchema),
    clientId: storedIdSchema,
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Comment' });

export const updateCommentBodySchema = z.object({
  body: createRequiredTextSchema('comment', MAX_LONG_TEXT_LENGTH),
  mentionIds: z
    .array(idSchema)
    .max(MAX_MENTION_COUNT, `Mention up to ${MAX_MENTION_COUNT} people.`)
    .optional()
    .describe('The ids of the members to notify.'),
});

export const createCommentBodySchema = updateCommentBodySchema.extend({
  ...parentReferenceSchema.shape,
  clientId: idSchema.optional(),
});

export const listCommentsQuerySchema = createPageQuerySchema(z.int()).extend(
  parentReferenceSchema.shape,
);

export type ParentReference = z.input<typeof parentReferenceSchema>;
export type Mention = z.input<typeof mentionSchema>;
export type Comment = z.input<typeof commentSchema>;
export type CreateCommentBody = z.output<typeof createCommentBodySchema>;
export type UpdateCommentBody = z.output<typeof updateCommentBodySchema>;
export type ListCommentsQuery = z.output<typeof listCommentsQuerySchema>;
