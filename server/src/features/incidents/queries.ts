import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import { isManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import type { CreateIncidentBody, IncidentRow, ListIncidentsQuery } from './schemas.js';

const INCIDENT_COLUMNS = 'incidents.*, parks.name AS park_name';

const SELECT_INCIDENTS = `
  SELECT ${INCIDENT_COLUMNS} FROM incidents JOIN parks ON parks.id = incidents.park_id`;

/** Only an incident that has been closed outlives its park. */
const IS_INCIDENT_RETAINED = `
  incidents.deleted_at IS NULL AND (parks.deleted_at IS NULL OR was_ever_closed)`;

/**
 * Returns up to `limit + 1` rows, newest first. `search` matches the people involved only where
 * the actor may read them.
 */
export function listVisibleIncidents(context: ActorContext, query: ListIncidentsQuery) {
  const pageSql = buildParkPageSql({
    parks: `(
      SELECT * FROM parks
      WHERE ${IS_PARK_VISIBLE}
        AND ($4::uuid IS NULL OR id = $4)
        AND ($5::boolean IS NULL OR (deleted_at IS NOT NULL) = $5)
    ) AS parks`,
    parkCount: query.parkId ? 1 : context.actor.parkIds.length,
    parkRows: `
      SELECT * FROM incidents
      WHERE park_id = parks.id AND ${IS_INCIDENT_RETAINED}
        AND ($6::text IS NULL OR status = $6)
        AND ($7::boolean IS NULL OR (status <> 'closed') = $7)
        AND ($8::text IS NULL OR type = $8)
        AND ($9::text IS NULL OR severity = $9)
        AND ($10::boolean IS NULL OR riddor = $10)
        AND ($11::text IS NULL OR matches_search(
          concat_ws(' ', replace(type, '_', ' '), location, description, actions, reported_by_name,
            riddor_reference, parks.name, CASE WHEN $14 OR reported_by = $15 THEN people END),
          $11))
        AND ($12::timestamptz IS NULL OR (occurred_at, id) < ($12, $13::uuid))`,
    order: 'occurred_at DESC, id DESC',
    rowCount: query.limit + 1,
  });
  return queryRows<IncidentRow>(
    context.db,
    `SELECT ${INCIDENT_COLUMNS}
     FROM (${pageSql}) AS incidents JOIN parks ON parks.id = incidents.park_id
     ORDER BY occurred_at DESC, incidents.id DESC`,
    [
      ...getParkVisibilityValues(context),
      query.parkId,
      query.isParkDeleted,
      query.status,
      query.isOpen,
      query.type,
      query.severity,
      query.riddor,
      query.search,
      query.cursor?.sortKey,
      query.cursor?.id,
      isManager(context.actor),
      context.actor.userId,
    ],
  );
}

export function findVisibleIncident(context: ActorContext, incidentId: string, shouldLock = false) {
  return queryOptionalRow<IncidentRow>(
    context.db,
    `${SELECT_INCIDENTS}
     WHERE incidents.id = $4 AND ${IS_PARK_VISIBLE} AND ${IS_INCIDENT_RETAINED}
     ${shouldLock ? 'FOR NO KEY UPDATE OF incidents' : ''}`,
    [...getParkVisibilityValues(context), incidentId],
  );
}

/** Also returns a deleted incident, so that a replay is acknowledged. */
export function getIncidentByClientId({ db, actor }: ActorContext, clientId: string) {
  return queryRow<IncidentRow>(
    db,
    `${SELECT_INCIDENTS} WHERE reported_by = $1 AND client_id = $2`,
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
    `INSERT INTO incidents (park_id, type, occurred_at, location, description, people, severity,
       riddor, actions, photo_ids, reported_by, reported_by_name, client_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (reported_by, client_id) DO NOTHING
     RETURNING *, (SELECT name FROM parks WHERE id = park_id) AS park_name`,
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
