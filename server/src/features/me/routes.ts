import { defineRoute } from '../../http/route.js';
import { leaveOrganisation } from '../members/removal.js';
import { meSchema, updateMeBodySchema } from './schemas.js';
import { deleteAccount, editMe, getMe } from './service.js';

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

  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    summary: 'Change the name and preferences of the signed-in member',
    tags: ['Me', 'Members'],
    access: 'member',
    body: updateMeBodySchema,
    response: meSchema,
    async handler(context) {
      await editMe(context, context.body);
      return getMe(context.db, context.session);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/me/membership',
    operationId: 'leaveOrganisation',
    summary: 'Leave the organisation, which closes it if nobody else is active',
    tags: ['Me'],
    access: 'member',
    handler: leaveOrganisation,
  }),

  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Erase the e-mail address and sessions of the signed-in user',
    tags: ['Auth'],
    access: 'user',
    handler: ({ db, session, now }) => deleteAccount(db, session, now),
  }),
];
