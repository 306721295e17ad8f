import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { requireAdmin } from '../auth/access.js';
import { listParks } from './queries.js';
import { createParkBodySchema, parkSchema } from './schemas.js';
import { createPark } from './service.js';

export const parkRoutes = [
  defineRoute({
    method: 'get',
    path: '/parks',
    operationId: 'listParks',
    summary: 'List every accessible park, in one page',
    tags: ['Parks'],
    access: 'member',
    response: createPageSchema(parkSchema),
    async handler({ db, actor }) {
      return { items: await listParks(db, actor.parkIds), nextCursor: null };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/parks',
    operationId: 'createPark',
    summary: 'Add a park',
    tags: ['Parks'],
    access: 'member',
    body: createParkBodySchema,
    response: parkSchema,
    statuses: [201],
    handler(context) {
      requireAdmin(context.actor);
      return createPark(context, context.body);
    },
  }),
];
