import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  createIncidentBodySchema,
  incidentDetailSchema,
  incidentSchema,
  listIncidentsQuerySchema,
  updateIncidentBodySchema,
} from './schemas.js';
import { createIncident, deleteIncident, getIncidentDetail, listIncidents } from './service.js';
import { updateIncident } from './update.js';

export const incidentRoutes = [
  defineRoute({
    method: 'get',
    path: '/incidents',
    operationId: 'listIncidents',
    summary: 'List incidents, newest first; for an admin, with the closed ones of deleted parks',
    tags: ['Incidents', 'Parks'],
    access: 'member',
    query: listIncidentsQuerySchema,
    response: createPageSchema(incidentSchema),
    handler: context => listIncidents(context, context.query),
  }),

  defineRoute({
    method: 'post',
    path: '/incidents',
    operationId: 'createIncident',
    summary: 'Report an incident; a repeated clientId returns the existing one',
    tags: ['Incidents'],
    access: 'member',
    body: createIncidentBodySchema,
    response: incidentSchema,
    statuses: [201, 200],
    async handler(context) {
      const { incident, isCreated } = await createIncident(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return incident;
    },
  }),

  defineRoute({
    method: 'get',
    path: '/incidents/:id',
    operationId: 'getIncident',
    summary: 'Get an incident with its timeline',
    tags: ['Incidents'],
    access: 'member',
    params: idParamsSchema,
    response: incidentDetailSchema,
    handler: context => getIncidentDetail(context, context.params.id),
  }),

  defineRoute({
    method: 'patch',
    path: '/incidents/:id',
    operationId: 'updateIncident',
    summary: 'Edit an incident; managers also change its status and record its RIDDOR report',
    tags: ['Incidents'],
    access: 'member',
    params: idParamsSchema,
    body: updateIncidentBodySchema,
    response: incidentSchema,
    handler: context => updateIncident(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/incidents/:id',
    operationId: 'deleteIncident',
    summary: 'Delete an incident that has never been closed',
    tags: ['Incidents'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteIncident(context, context.params.id),
  }),
];
