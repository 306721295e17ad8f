import { runInTransaction } from '../../db/transaction.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireAdmin } from '../auth/access.js';
import {
  consumeInvitationRateLimits,
  inviteMember,
  requireInvitedEmail,
  resendInvitation,
} from './invitations.js';
import { listVisibleMembers } from './list.js';
import { removeMember } from './removal.js';
import {
  inviteMemberBodySchema,
  listMembersQuerySchema,
  memberPageSchema,
  memberSchema,
  updateMemberBodySchema,
} from './schemas.js';
import { editMember, getVisibleMember } from './service.js';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List the team by name, pending invitations first',
    tags: ['Members'],
    access: 'member',
    query: listMembersQuerySchema,
    response: memberPageSchema,
    handler: context => listVisibleMembers(context, context.query),
  }),

  defineRoute({
    method: 'get',
    path: '/members/:id',
    operationId: 'getMember',
    summary: 'Get a member',
    tags: ['Members'],
    access: 'member',
    params: idParamsSchema,
    response: memberSchema,
    handler: context => getVisibleMember(context, context.params.id),
  }),

  defineRoute({
    method: 'post',
    path: '/members',
    operationId: 'inviteMember',
    summary: 'Invite someone by e-mail',
    tags: ['Members'],
    access: 'member',
    body: inviteMemberBodySchema,
    response: memberSchema,
    statuses: [201],
    isTransactional: false,
    async handler({ actor, body, now, dependencies }) {
      requireAdmin(actor);
      await consumeInvitationRateLimits(dependencies, actor, body.email);
      return runInTransaction(dependencies.pool, db => inviteMember({ db, actor, now }, body));
    },
  }),

  defineRoute({
    method: 'post',
    path: '/members/:id/resend-invitation',
    operationId: 'resendInvitation',
    summary: 'Send a pending invitation again',
    tags: ['Members'],
    access: 'member',
    params: idParamsSchema,
    response: memberSchema,
    isTransactional: false,
    async handler(context) {
      const { actor, params, now, dependencies } = context;
      const member = await getVisibleMember(context, params.id);
      requireAdmin(actor);
      await consumeInvitationRateLimits(dependencies, actor, requireInvitedEmail(member));
      return runInTransaction(dependencies.pool, db =>
        resendInvitation({ db, actor, now }, member.id),
      );
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/members/:id',
    operationId: 'updateMember',
    summary: 'Change the name, role or parks of a member',
    tags: ['Members', 'Tasks', 'Jobs', 'CheckTemplates', 'Training'],
    access: 'member',
    params: idParamsSchema,
    body: updateMemberBodySchema,
    response: memberSchema,
    handler: context => editMember(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/members/:id',
    operationId: 'removeMember',
    summary: 'Remove a member and end their sessions, or withdraw an invitation',
    tags: ['Members', 'Tasks', 'Jobs', 'CheckTemplates', 'Training'],
    access: 'member',
    params: idParamsSchema,
    handler: context => removeMember(context, context.params.id),
  }),
];
