import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireReadableParent } from './parents.js';
import { listComments } from './queries.js';
import {
  commentSchema,
  createCommentBodySchema,
  listCommentsQuerySchema,
  updateCommentBodySchema,
} from './schemas.js';
import { createComment, deleteComment, updateComment } from './service.js';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/comments',
    operationId: 'listComments',
    summary: 'List the comments on a job or incident, oldest first',
    tags: ['Comments'],
    access: 'member',
    query: listCommentsQuerySchema,
    response: createPageSchema(commentSchema),
    async handler(context) {
      const { db, query } = context;
      await requireReadableParent(context, query);
      return toPage(await listComments(db, query), query.limit, row => row.sequenceNumber);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/comments',
    operationId: 'createComment',
    summary: 'Comment on a job or incident, and notify the members mentioned',
    tags: ['Comments'],
    access: 'member',
    body: createCommentBodySchema,
    response: commentSchema,
    statuses: [201, 200],
    async handler(context) {
      const { comment, isCreated } = await createComment(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return comment;
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/comments/:id',
    operationId: 'updateComment',
    summary: 'Edit your own comment',
    tags: ['Comments'],
    access: 'member',
    params: idParamsSchema,
    body: updateCommentBodySchema,
    response: commentSchema,
    handler: context => updateComment(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    operationId: 'deleteComment',
    summary: 'Delete a comment',
    tags: ['Comments'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteComment(context, context.params.id),
  }),
];
