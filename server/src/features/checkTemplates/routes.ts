import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveParkIds } from '../auth/access.js';
import { listCheckTemplates } from './queries.js';
import {
  checkTemplateSchema,
  createCheckTemplateBodySchema,
  listCheckTemplatesQuerySchema,
  updateCheckTemplateBodySchema,
} from './schemas.js';
import {
  createCheckTemplate,
  deleteCheckTemplate,
  getCheckTemplate,
  updateCheckTemplate,
} from './service.js';

export const checkTemplateRoutes = [
  defineRoute({
    method: 'get',
    path: '/check-templates',
    operationId: 'listCheckTemplates',
    summary: 'List check templates by title',
    tags: ['CheckTemplates', 'Assets'],
    access: 'member',
    query: listCheckTemplatesQuerySchema,
    response: createPageSchema(checkTemplateSchema),
    async handler({ db, actor, query, now }) {
      const rows = await listCheckTemplates(db, resolveParkIds(actor, query.parkId), query, now);
      return toPage(rows, query.limit, template => template.title);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/check-templates/:id',
    operationId: 'getCheckTemplate',
    summary: 'Get the current version of a check template',
    tags: ['CheckTemplates'],
    access: 'member',
    params: idParamsSchema,
    response: checkTemplateSchema,
    handler: context => getCheckTemplate(context, context.params.id),
  }),

  defineRoute({
    method: 'post',
    path: '/check-templates',
    operationId: 'createCheckTemplate',
    summary: 'Create a check template and its tasks for the next 30 days',
    tags: ['CheckTemplates', 'Tasks'],
    access: 'member',
    body: createCheckTemplateBodySchema,
    response: checkTemplateSchema,
    statuses: [201],
    handler: context => createCheckTemplate(context, context.body),
  }),

  defineRoute({
    method: 'patch',
    path: '/check-templates/:id',
    operationId: 'updateCheckTemplate',
    summary: 'Edit, pause or resume a check template, replacing its future open tasks',
    tags: ['CheckTemplates', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    body: updateCheckTemplateBodySchema,
    response: checkTemplateSchema,
    handler: context => updateCheckTemplate(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/check-templates/:id',
    operationId: 'deleteCheckTemplate',
    summary: 'Delete a check template and its future open tasks',
    tags: ['CheckTemplates', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteCheckTemplate(context, context.params.id),
  }),
];
