import { createPageSchema } from '../../../http/pagination.js';
import { defineRoute } from '../../../http/route.js';
import { requirePark } from '../../auth/access.js';
import { listParkProgress } from './queries.js';
import { parkProgressSchema, parkWorkQuerySchema, parkWorkUpdateSchema } from './schemas.js';
import { getParkWorkUpdate } from './service.js';

export const parkWorkRoutes = [
  defineRoute({
    method: 'get',
    path: '/park-work',
    operationId: 'getParkWork',
    summary: 'Get what a phone needs to work offline at a park for seven days, or its changes',
    tags: ['Tasks', 'CheckTemplates', 'ClosedPeriods', 'Assets', 'Members', 'Parks'],
    access: 'member',
    query: parkWorkQuerySchema,
    response: parkWorkUpdateSchema,
    handler({ db, actor, query, now }) {
      requirePark(actor, query.parkId);
      return getParkWorkUpdate(db, query, now);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/park-progress',
    operationId: 'listParkProgress',
    summary: 'Count today’s tasks and the overdue tasks of every accessible park',
    tags: ['Tasks', 'Parks'],
    access: 'member',
    response: createPageSchema(parkProgressSchema),
    async handler({ db, actor, now }) {
      return { items: await listParkProgress(db, actor.parkIds, now), nextCursor: null };
    },
  }),
];
