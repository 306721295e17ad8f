import { type Database, prepareStatement, queryOptionalRow, queryRow } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import type { CreateIncidentBody, IncidentRow } from './schemas.js';

/** Selects an IncidentRow from a relation named `incidents`. */
export const INCIDENT_COLUMNS = `incidents.id, park_id, type, occurred_at, location, description,
  people, severity, riddor, is_over_seven_day_injury, riddor_reported_on, riddor_reference, actions,
  photo_ids, status, closure_note, was_ever_closed, reported_by, reported_by_name,
  incidents.client_id, incidents.created_at,
  (SELECT name FROM parks WHERE id = park_id) AS park_name`;

/** Only an incident that has been closed outlives its park. $2 is the actor's undeleted parks. */
export const IS_INCIDENT_RETAINED = `
  incidents.deleted_at IS NULL AND (was_ever_closed OR park_id = ANY ($2))`;

export function findVisibleIncident(context: ActorContext, incidentId: string, shouldLock = false) {
  return queryOptionalRow<IncidentRow>(
    context.db,
    `SELECT ${INCIDENT_COLUMNS} FROM incidents JOIN parks ON parks.id = incidents.park_id
     WHERE incidents.id = $4 AND ${IS_PARK_VISIBLE} AND ${IS_INCIDENT_RETAINED}
     ${shouldLock ? 'FOR NO KEY UPDATE OF incidents' : ''}`,
    [...getParkVisibilityValues(context), incidentId],
  );
}

/** Also returns a deleted incident, so that a replay is acknowledged. */
export function getIncidentByClientId({ db, actor }: ActorContext, clientId: string) {
  return queryRow<IncidentRow>(
    db,
    `SELECT ${INCIDENT_COLUMNS} FROM incidents WHERE reported_by = $1 AND client_id = $2`,
    [actor.userId, clientId],
  );
}

export async function isParkVisible(context: ActorContext, parkId: string): Promise<boolean> {
  const { rowCount } = await context.db.query(
    `SELECT FROM parks WHERE id = $4 AND ${IS_PARK_VISIBLE}`,
    [...getParkVisibilityValues(context), parkId],
  );
  return rowCount === 1;
}

/** Returns undefined if the actor has already used `clientId`. */
export function insertIncident(
  { db, actor, now }: ActorContext,
  body: CreateIncidentBody,
  clientId: string,
) {
  return queryOptionalRow<IncidentRow>(
    db,
    prepareStatement(`INSERT INTO incidents (park_id, type, occurred_at, location, description, people, severity,
       riddor, actions, photo_ids, reported_by, reported_by_name, client_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (reported_by, client_id) DO NOTHING
     RETURNING ${INCIDENT_COLUMNS}`),
    [
      body.parkId,
      body.type,
      body.occurredAt,
      body.location ?? '',
      body.description,
      body.people ?? '',
      body.severity ?? 'low',
      body.riddor ?? false,
      body.actions ?? '',
      body.photoIds ?? [],
      actor.userId,
      actor.displayName,
      clientId,
      now,
    ],
  );
}

export async function saveIncident(db: Database, incident: IncidentRow) {
  await db.query(
    `UPDATE incidents
     SET type = $2, occurred_at = $3, location = $4, description = $5, people = $6, severity = $7,
       riddor = $8, is_over_seven_day_injury = $9, riddor_reported_on = $10,
       riddor_reference = $11, actions = $12, photo_ids = $13, status = $14, closure_note = $15,
       was_ever_closed = $16
     WHERE id = $1`,
    [
      incident.id,
      incident.type,
      incident.occurredAt,
      incident.location,
      incident.description,
      incident.people,
      incident.severity,
      incident.riddor,
      incident.isOverSevenDayInjury,
      incident.riddorReportedOn,
      incident.riddorReference,
      incident.actions,
      incident.photoIds,
      incident.status,
      incident.closureNote,
      incident.wasEverClosed,
    ],
  );
}

export async function markIncidentDeleted({ db, now }: ActorContext, incidentId: string) {
  await db.query('UPDATE incidents SET deleted_at = $2 WHERE id = $1', [incidentId, now]);
}
