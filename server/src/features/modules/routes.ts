import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { resolveParkIds } from '../auth/access.js';
import { MODULE_NAMES } from './moduleKeys.js';
import { listModuleCounts } from './queries.js';
import { moduleSummarySchema, parkScopeQuerySchema } from './schemas.js';

export const moduleRoutes = [
  defineRoute({
    method: 'get',
    path: '/modules',
    operationId: 'listModules',
    summary: 'List the 27 modules with their overdue and due-today counts, in one page',
    tags: ['Parks', 'Tasks', 'CheckTemplates'],
    access: 'member',
    query: parkScopeQuerySchema,
    response: createPageSchema(moduleSummarySchema),
    async handler({ db, actor, query, now }) {
      const rows = await listModuleCounts(db, resolveParkIds(actor, query.parkId), now);
      const items = rows.map(row => ({ name: MODULE_NAMES[row.key], ...row }));
      return { items, nextCursor: null };
    },
  }),
];
