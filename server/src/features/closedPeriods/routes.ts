import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveParkIds } from '../auth/access.js';
import { listClosedPeriods } from './queries.js';
import {
  closedPeriodSchema,
  createClosedPeriodBodySchema,
  listClosedPeriodsQuerySchema,
  updateClosedPeriodBodySchema,
} from './schemas.js';
import { createClosedPeriod, deleteClosedPeriod, updateClosedPeriod } from './service.js';

export const closedPeriodRoutes = [
  defineRoute({
    method: 'get',
    path: '/closed-periods',
    operationId: 'listClosedPeriods',
    summary: 'List closed periods, latest first',
    tags: ['ClosedPeriods'],
    access: 'member',
    query: listClosedPeriodsQuerySchema,
    response: createPageSchema(closedPeriodSchema),
    async handler({ db, actor, query }) {
      const periods = await listClosedPeriods(db, resolveParkIds(actor, query.parkId), query);
      return toPage(periods, query.limit, period => period.startsOn);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/closed-periods',
    operationId: 'createClosedPeriod',
    summary: 'Add a closed period, removing the future open tasks that it covers',
    tags: ['ClosedPeriods', 'CheckTemplates', 'Tasks'],
    access: 'member',
    body: createClosedPeriodBodySchema,
    response: closedPeriodSchema,
    statuses: [201],
    handler: context => createClosedPeriod(context, context.body),
  }),

  defineRoute({
    method: 'patch',
    path: '/closed-periods/:id',
    operationId: 'updateClosedPeriod',
    summary: 'Edit a closed period',
    tags: ['ClosedPeriods', 'CheckTemplates', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    body: updateClosedPeriodBodySchema,
    response: closedPeriodSchema,
    handler: context => updateClosedPeriod(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/closed-periods/:id',
    operationId: 'deleteClosedPeriod',
    summary: 'Delete a closed period, restoring its future tasks',
    tags: ['ClosedPeriods', 'CheckTemplates', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteClosedPeriod(context, context.params.id),
  }),
];
