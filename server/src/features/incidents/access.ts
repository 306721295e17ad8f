import { ApiError, createNotFoundError } from '../../http/errors.js';
import { isManager } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { findVisibleIncident } from './queries.js';
import { getRiddorDueDate } from './riddor.js';
import type { Incident, IncidentRow } from './schemas.js';

function canReadPersonalDetails(actor: Actor, incident: IncidentRow): boolean {
  return isManager(actor) || incident.reportedBy === actor.userId;
}

/** Returns `row` as `actor` may see it. Every response that holds an incident goes through this. */
export function toIncident(actor: Actor, row: IncidentRow): Incident {
  const incident = { riddorDueOn: getRiddorDueDate(row), isRedacted: false, ...row };
  return canReadPersonalDetails(actor, row)
    ? incident
    : { ...incident, people: '', photoIds: [], isRedacted: true };
}

/** Includes the park check, under which an admin can read a deleted park's closed incidents. */
export async function canReadIncidentPhoto(
  context: ActorContext,
  incidentId: string,
  fileId: string,
): Promise<boolean> {
  const incident = await findVisibleIncident(context, incidentId);
  return incident !== undefined && toIncident(context.actor, incident).photoIds.includes(fileId);
}

export async function requireIncident(
  context: ActorContext,
  incidentId: string,
  { shouldLock = false } = {},
): Promise<IncidentRow> {
  const incident = await findVisibleIncident(context, incidentId, shouldLock);
  if (!incident) {
    throw createNotFoundError('incident');
  }
  return incident;
}

export function requireWritableIncident(actor: Actor, incident: IncidentRow): void {
  if (!actor.parkIds.includes(incident.parkId)) {
    throw new ApiError('forbidden', 'This park has been deleted, so its incidents are read-only.');
  }
  if (incident.status === 'closed') {
    throw new ApiError('forbidden', 'This incident is closed. A manager must reopen it first.');
  }
}
