import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireAdmin, requirePark } from '../auth/access.js';
import { getPark, listParks } from './queries.js';
import {
  createParkBodySchema,
  deleteParkQuerySchema,
  parkSchema,
  updateParkBodySchema,
} from './schemas.js';
import { createParkOnce, deletePark, editPark } from './service.js';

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
    tags: ['Parks', 'Members'],
    access: 'member',
    body: createParkBodySchema,
    response: parkSchema,
    statuses: [201, 200],
    async handler(context) {
      requireAdmin(context.actor);
      const { park, isCreated } = await createParkOnce(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return park;
    },
  }),

  defineRoute({
    method: 'get',
    path: '/parks/:id',
    operationId: 'getPark',
    summary: 'Get a park',
    tags: ['Parks'],
    access: 'member',
    params: idParamsSchema,
    response: parkSchema,
    handler({ db, actor, params }) {
      requirePark(actor, params.id);
      return getPark(db, params.id);
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/parks/:id',
    operationId: 'updatePark',
    summary: 'Change the name, postcode or enabled modules of a park',
    tags: ['Parks', 'Tasks', 'CheckTemplates'],
    access: 'member',
    params: idParamsSchema,
    body: updateParkBodySchema,
    response: parkSchema,
    handler(context) {
      requirePark(context.actor, context.params.id);
      requireAdmin(context.actor);
      return editPark(context, context.params.id, context.body);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/parks/:id',
    operationId: 'deletePark',
    summary: 'Hide a park and stop its tasks and reminders',
    tags: [
      'Parks',
      'Members',
      'Tasks',
      'Incidents',
      'Jobs',
      'Documents',
      'RiskAssessments',
      'Notifications',
    ],
    access: 'member',
    params: idParamsSchema,
    query: deleteParkQuerySchema,
    handler(context) {
      requirePark(context.actor, context.params.id);
      requireAdmin(context.actor);
      return deletePark(context, context.params.id, context.query.name);
    },
  }),
];
