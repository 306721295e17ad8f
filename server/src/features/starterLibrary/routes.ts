import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireManager, requirePark } from '../auth/access.js';
import { listStarterKeys } from '../checkTemplates/queries.js';
import {
  applyParkSetupBodySchema,
  listStarterTemplatesQuerySchema,
  parkSetupResultSchema,
  parkSetupSchema,
  starterKeysSchema,
  starterSummarySchema,
  starterTemplateSchema,
} from './schemas.js';
import { listParkFacilities, toSetupFacility } from './setupOptions.js';
import { applyParkSetup } from './setupService.js';
import { STARTER_TEMPLATES } from './templates/index.js';

const STARTER_SUMMARIES = STARTER_TEMPLATES.map(starter => ({
  ...starter,
  itemCount: starter.items.length,
}));

export const starterLibraryRoutes = [
  defineRoute({
    method: 'get',
    path: '/starter-summaries',
    operationId: 'listStarterSummaries',
    summary: 'List the ready-made check templates without their items, in one page',
    tags: ['StarterLibrary'],
    access: 'member',
    response: createPageSchema(starterSummarySchema),
    handler: () => Promise.resolve({ items: STARTER_SUMMARIES, nextCursor: null }),
  }),

  defineRoute({
    method: 'get',
    path: '/starter-templates',
    operationId: 'listStarterTemplates',
    summary: 'List the ready-made check templates, in one page',
    tags: ['StarterLibrary'],
    access: 'member',
    query: listStarterTemplatesQuerySchema,
    response: createPageSchema(starterTemplateSchema),
    handler({ query: { moduleKey } }) {
      const items = STARTER_TEMPLATES.filter(
        starter => moduleKey === undefined || starter.moduleKey === moduleKey,
      );
      return Promise.resolve({ items, nextCursor: null });
    },
  }),

  defineRoute({
    method: 'get',
    path: '/parks/:id/starter-keys',
    operationId: 'listStarterKeys',
    summary: 'List the ready-made check templates that a park has added',
    tags: ['CheckTemplates'],
    access: 'member',
    params: idParamsSchema,
    response: starterKeysSchema,
    async handler({ db, actor, params }) {
      requirePark(actor, params.id);
      return { starterKeys: await listStarterKeys(db, params.id) };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/parks/:id/setup',
    operationId: 'getParkSetup',
    summary: 'List the facilities that a park can set up, with what it already has',
    tags: ['StarterLibrary', 'CheckTemplates', 'Assets', 'Parks'],
    access: 'member',
    params: idParamsSchema,
    response: parkSetupSchema,
    async handler(context) {
      requirePark(context.actor, context.params.id);
      requireManager(context.actor);
      const facilities = await listParkFacilities(context, context.params.id);
      return { facilities: facilities.map(toSetupFacility) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/parks/:id/setup',
    operationId: 'applyParkSetup',
    summary: 'Create the assets and check templates that a park lacks for its facilities',
    tags: ['CheckTemplates', 'Assets', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    body: applyParkSetupBodySchema,
    response: parkSetupResultSchema,
    handler: context => applyParkSetup(context, context.params.id, context.body),
  }),
];
