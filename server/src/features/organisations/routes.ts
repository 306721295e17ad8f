import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireAdmin } from '../auth/access.js';
import { parkSchema } from '../parks/schemas.js';
import {
  createOrganisationBodySchema,
  organisationSchema,
  updateOrganisationBodySchema,
} from './schemas.js';
import { createOrganisation, renameOrganisation } from './service.js';

export const organisationRoutes = [
  defineRoute({
    method: 'post',
    path: '/organisations',
    operationId: 'createOrganisation',
    summary: 'Create an organisation and its first park',
    tags: ['Me'],
    access: 'user',
    body: createOrganisationBodySchema,
    response: z.object({ ...organisationSchema.shape, parks: z.array(parkSchema) }),
    statuses: [201],
    handler: ({ db, session, body, now }) => createOrganisation(db, session.userId, body, now),
  }),

  defineRoute({
    method: 'patch',
    path: '/organisations/:id',
    operationId: 'updateOrganisation',
    summary: 'Rename the organisation',
    tags: ['Me'],
    access: 'member',
    params: idParamsSchema,
    body: updateOrganisationBodySchema,
    response: organisationSchema,
    handler(context) {
      if (context.params.id !== context.actor.orgId) {
        throw createNotFoundError('organisation');
      }
      requireAdmin(context.actor);
      return renameOrganisation(context, context.body.name);
    },
  }),
];
