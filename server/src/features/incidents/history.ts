import { type Database, queryRows } from '../../db/query.js';
import { formatCalendarDate } from '../../utils/time.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import type { ActorContext } from '../auth/actor.js';
import { getIncidentLabel } from './labels.js';
import type { IncidentEvent, IncidentRow } from './schemas.js';

interface NewEvent {
  kind: IncidentEvent['kind'];
  note: string | undefined;
}

const EDITED_FIELD_LABELS = {
  type: 'type',
  occurredAt: 'time',
  location: 'location',
  description: 'description',
  people: 'people involved',
  severity: 'severity',
  riddor: 'RIDDOR flag',
  isOverSevenDayInjury: 'RIDDOR deadline',
  actions: 'immediate actions',
  photoIds: 'photos',
};

export function listIncidentEvents(db: Database, incidentId: string) {
  return queryRows<IncidentEvent>(
    db,
    `SELECT id, kind, note, actor_name, created_at FROM incident_events
     WHERE incident_id = $1 ORDER BY id`,
    [incidentId],
  );
}

export function auditIncident(
  context: ActorContext,
  incident: IncidentRow,
  action: AuditEventInput['action'],
  detail?: string,
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'incident',
    entityId: incident.id,
    entityLabel: getIncidentLabel(incident),
    parkId: incident.parkId,
    detail,
  });
}

function getEditEvent(before: IncidentRow, after: IncidentRow): NewEvent | undefined {
  const note = describeChanges(before, after, EDITED_FIELD_LABELS);
  return note ? { kind: 'edited', note } : undefined;
}

function getRiddorEvent(before: IncidentRow, after: IncidentRow): NewEvent | undefined {
  const { riddorReportedOn: date, riddorReference: reference } = after;
  if (date === before.riddorReportedOn && reference === before.riddorReference) {
    return undefined;
  }
  return date
    ? {
        kind: 'riddor_reported',
        note: `Reported under RIDDOR on ${formatCalendarDate(date)}, reference ${reference}.`,
      }
    : { kind: 'edited', note: 'Removed the RIDDOR date and reference.' };
}

function getStatusEvent(
  before: IncidentRow,
  after: IncidentRow,
  reopenReason: string | undefined,
): NewEvent | undefined {
  if (before.status === after.status) {
    return undefined;
  }
  return before.status === 'closed'
    ? { kind: 'reopened', note: reopenReason }
    : { kind: after.status, note: after.closureNote ?? undefined };
}

/** Adds the differences between `before` and `after` to the timeline and the audit log. */
export async function recordIncidentChanges(
  context: ActorContext,
  before: IncidentRow,
  after: IncidentRow,
  reopenReason: string | undefined,
): Promise<void> {
  const { db, actor, now } = context;
  const events = [
    getEditEvent(before, after),
    getRiddorEvent(before, after),
    getStatusEvent(before, after, reopenReason),
  ].filter(event => event !== undefined);

  for (const { kind, note } of events) {
    await db.query(
      `INSERT INTO incident_events (incident_id, kind, note, actor_name, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [after.id, kind, note, actor.displayName, now],
    );
    const action = kind === 'closed' || kind === 'reopened' ? kind : 'updated';
    await auditIncident(context, after, action, note ?? `Changed the status to ${after.status}.`);
  }
}
