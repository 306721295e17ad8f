import { defineRoute } from '../../http/route.js';
import { meSchema } from './schemas.js';
import { getMe } from './service.js';

export const meRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getMe',
    summary: 'Get the signed-in user, with their membership and parks',
    tags: ['Me', 'Members', 'Parks'],
    access: 'user',
    response: meSchema,
    handler: ({ db, session }) => getMe(db, session),
  }),
];
