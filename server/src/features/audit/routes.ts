import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { requireManager, requirePark } from '../auth/access.js';
import { listAuditActors, listAuditEvents } from './queries.js';
import {
  auditActorSchema,
  auditEventSchema,
  listAuditActorsQuerySchema,
  listAuditEventsQuerySchema,
} from './schemas.js';
import { describeAuditEvent } from './sentences.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/audit-events',
    operationId: 'listAuditEvents',
    summary: 'List who created, changed, deleted or exported what, newest first',
    tags: ['Audit'],
    access: 'member',
    query: listAuditEventsQuerySchema,
    response: createPageSchema(auditEventSchema),
    async handler(context) {
      const { actor, query } = context;
      if (query.parkId) {
        requirePark(actor, query.parkId);
      }
      requireManager(actor);
      const rows = await listAuditEvents(context, query);
      const events = rows.map(row => Object.assign(row, describeAuditEvent(row)));
      return toPage(events, query.limit, ({ createdAt, sequenceNumber }) => ({
        createdAt,
        sequenceNumber,
      }));
    },
  }),

  defineRoute({
    method: 'get',
    path: '/audit-actors',
    operationId: 'listAuditActors',
    summary: 'List the people who appear in the audit log',
    tags: ['Audit', 'Members'],
    access: 'member',
    query: listAuditActorsQuerySchema,
    response: createPageSchema(auditActorSchema),
    async handler(context) {
      requireManager(context.actor);
      const actors = await listAuditActors(context, context.query);
      return toPage(actors, context.query.limit, ({ displayName }) => displayName);
    },
  }),
];
