import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { type Page, toPage } from '../../http/pagination.js';
import { MAX_CLOCK_SKEW_MS } from '../../utils/time.js';
import { requireCreatorOrManager, requirePark, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { attachFiles } from '../files/attachments.js';
import { requireIncident, toIncident } from './access.js';
import { alertManagers } from './alerts.js';
import { auditIncident, listIncidentEvents } from './history.js';
import { listVisibleIncidents } from './list.js';
import {
  getIncidentByClientId,
  insertIncident,
  isParkVisible,
  markIncidentDeleted,
} from './queries.js';
import type {
  CreateIncidentBody,
  Incident,
  IncidentDetail,
  ListIncidentsQuery,
} from './schemas.js';

export function validateOccurredAt(occurredAt: Date, now: Date): void {
  if (occurredAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw createFieldError('occurredAt', 'The time can’t be in the future.');
  }
}

export async function listIncidents(
  context: ActorContext,
  query: ListIncidentsQuery,
): Promise<Page<Incident>> {
  const { actor } = context;
  const { parkId } = query;
  if (parkId && !actor.parkIds.includes(parkId) && !(await isParkVisible(context, parkId))) {
    throw createNotFoundError('park');
  }
  const rows = await listVisibleIncidents(context, query);
  const incidents = rows.map(row => toIncident(actor, row));
  return toPage(incidents, query.limit, incident => incident.occurredAt);
}

export async function getIncidentDetail(
  context: ActorContext,
  incidentId: string,
): Promise<IncidentDetail> {
  const row = await requireIncident(context, incidentId);
  const events = await listIncidentEvents(context.db, incidentId);
  return { ...toIncident(context.actor, row), events };
}

/** A repeated `clientId` returns the existing incident and changes nothing. */
export async function createIncident(
  context: ActorContext,
  body: CreateIncidentBody,
): Promise<{ incident: Incident; isCreated: boolean }> {
  const { actor, now } = context;
  requirePark(actor, body.parkId);
  validateOccurredAt(body.occurredAt, now);

  const clientId = body.clientId ?? randomUUID();
  const row = await insertIncident(context, body, clientId);
  if (!row) {
    const existingRow = await getIncidentByClientId(context, clientId);
    requireVisible(actor, existingRow, 'incident');
    return { incident: toIncident(actor, existingRow), isCreated: false };
  }

  await attachFiles(context, { type: 'incident', id: row.id, parkId: row.parkId }, row.photoIds);
  await auditIncident(context, row, 'created');
  await alertManagers(context, row);
  return { incident: toIncident(actor, row), isCreated: true };
}

export async function deleteIncident(context: ActorContext, incidentId: string): Promise<void> {
  const incident = await requireIncident(context, incidentId, { shouldLock: true });
  requireCreatorOrManager(context.actor, incident.reportedBy);
  if (incident.wasEverClosed) {
    throw new ApiError(
      'forbidden',
      'An incident that has been closed is kept for audit and can’t be deleted.',
    );
  }
  await markIncidentDeleted(context, incidentId);
  await auditIncident(context, incident, 'deleted');
}
