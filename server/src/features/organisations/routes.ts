import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { parkSchema } from '../parks/schemas.js';
import { createOrganisationBodySchema, organisationSchema } from './schemas.js';
import { createOrganisation } from './service.js';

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
];
