import { defineRoute } from '../../http/route.js';
import { resolveParkIds } from '../auth/access.js';
import { complianceBreakdownSchema } from '../compliance/schemas.js';
import { getComplianceBreakdown } from '../compliance/service.js';
import { parkScopeQuerySchema } from '../modules/schemas.js';
import { dashboardSchema } from './schemas.js';
import { getDashboard } from './service.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboard',
    operationId: 'getDashboard',
    summary: 'Get the compliance score and outstanding work of each park',
    tags: ['Parks', 'Tasks', 'CheckTemplates', 'Incidents', 'Documents'],
    access: 'member',
    query: parkScopeQuerySchema,
    response: dashboardSchema,
    handler: context => getDashboard(context, resolveParkIds(context.actor, context.query.parkId)),
  }),

  defineRoute({
    method: 'get',
    path: '/compliance',
    operationId: 'getCompliance',
    summary: 'Break the compliance score down by outcome, day and module',
    tags: ['Parks', 'Tasks'],
    access: 'member',
    query: parkScopeQuerySchema,
    response: complianceBreakdownSchema,
    handler: ({ db, actor, query, now }) =>
      getComplianceBreakdown(db, resolveParkIds(actor, query.parkId), now),
  }),
];
