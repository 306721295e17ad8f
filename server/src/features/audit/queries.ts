import { queryRows } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import type { AuditActor, AuditEvent, ListAuditEventsQuery } from './schemas.js';

// $1 to $4 come from getAuditScopeValues. Only an admin reads the organisation's own events.
const IS_PARK_IN_SCOPE = `${IS_PARK_VISIBLE} AND ($4::uuid IS NULL OR parks.id = $4)`;
const IS_ORGANISATION_EVENT_IN_SCOPE =
  'org_id = $1 AND park_id IS NULL AND $3 AND $4::uuid IS NULL';

function getAuditScopeValues(context: ActorContext, parkId?: string) {
  return [...getParkVisibilityValues(context), parkId];
}

const NEWEST_FIRST = 'ORDER BY created_at DESC, sequence_number DESC LIMIT $9';

const SELECT_MATCHING_KEYS = `
  SELECT id, created_at, sequence_number FROM audit_events
  WHERE ($5::uuid IS NULL OR actor_id = $5) AND ($6::text IS NULL OR action = $6)
    AND ($7::timestamptz IS NULL OR (created_at, sequence_number) < ($7, $8::bigint))`;

const ENTITY_TARGET = `jsonb_build_object('type', entity_type, 'id', entity_id)`;

function buildTargetQuery(table: string, condition = 'deleted_at IS NULL') {
  return `(SELECT ${ENTITY_TARGET} FROM ${table} WHERE id = entity_id AND ${condition})`;
}

const TARGET = `
  CASE WHEN park.deleted_at IS NULL OR entity_type = 'incident' THEN CASE entity_type
    WHEN 'park' THEN ${ENTITY_TARGET}
    WHEN 'member' THEN ${buildTargetQuery('members', `status <> 'removed'`)}
    WHEN 'task' THEN ${buildTargetQuery('tasks', `status <> 'removed'`)}
    WHEN 'asset' THEN ${buildTargetQuery('assets')}
    WHEN 'closed_period' THEN ${buildTargetQuery('closed_periods')}
    WHEN 'check_record' THEN ${buildTargetQuery('check_records')}
    WHEN 'job' THEN ${buildTargetQuery('maintenance_jobs')}
    WHEN 'document' THEN ${buildTargetQuery('documents')}
    WHEN 'risk_assessment' THEN ${buildTargetQuery('risk_assessments')}
    WHEN 'training_record' THEN ${buildTargetQuery('training_records')}
    WHEN 'incident' THEN (
      SELECT ${ENTITY_TARGET} FROM incidents
      WHERE id = entity_id AND deleted_at IS NULL AND (park.deleted_at IS NULL OR was_ever_closed))
    WHEN 'check_template' THEN (
      SELECT ${ENTITY_TARGET} || jsonb_build_object('moduleKey', module_key) FROM check_templates
      WHERE id = entity_id AND deleted_at IS NULL)
    WHEN 'comment' THEN (
      SELECT jsonb_build_object('type', parent_type, 'id', parent_id) FROM comments
      LEFT JOIN incidents ON incidents.id = parent_id
      LEFT JOIN maintenance_jobs AS jobs ON jobs.id = parent_id
      WHERE comments.id = entity_id AND incidents.deleted_at IS NULL AND jobs.deleted_at IS NULL)
  END END`;

/** Returns up to `limit + 1` rows, newest first. */
export function listAuditEvents(context: ActorContext, query: ListAuditEventsQuery) {
  const { parkId, actorId, action, cursor, limit } = query;
  return queryRows<Omit<AuditEvent, 'actionText'> & { sequenceNumber: number }>(
    context.db,
    `WITH page AS (
       SELECT latest.* FROM parks
       CROSS JOIN LATERAL (${SELECT_MATCHING_KEYS} AND park_id = parks.id ${NEWEST_FIRST}) AS latest
       WHERE ${IS_PARK_IN_SCOPE}
       UNION ALL (${SELECT_MATCHING_KEYS} AND ${IS_ORGANISATION_EVENT_IN_SCOPE} ${NEWEST_FIRST})
       ${NEWEST_FIRST})
     SELECT events.*, park.name AS park_name, ${TARGET} AS target
     FROM page
     JOIN audit_events AS events ON events.id = page.id
     LEFT JOIN parks AS park ON park.id = events.park_id
     ${NEWEST_FIRST}`,
    [
      ...getAuditScopeValues(context, parkId),
      actorId,
      action,
      cursor?.sortKey.createdAt,
      cursor?.sortKey.sequenceNumber,
      limit + 1,
    ],
  );
}

/** Returns the people, removed ones included, who have an event in scope, by name. */
export function listAuditActors(context: ActorContext) {
  return queryRows<AuditActor>(
    context.db,
    `SELECT user_id AS id, display_name, status = 'removed' AS is_removed
     FROM members
     CROSS JOIN LATERAL (
       SELECT FROM parks CROSS JOIN LATERAL (
         SELECT FROM audit_events WHERE park_id = parks.id AND actor_id = user_id LIMIT 1
       ) AS park_event
       WHERE ${IS_PARK_IN_SCOPE}
       UNION ALL
       SELECT FROM audit_events WHERE ${IS_ORGANISATION_EVENT_IN_SCOPE} AND actor_id = user_id
       LIMIT 1
     ) AS event
     WHERE members.org_id = $1
     ORDER BY lower(display_name), user_id`,
    getAuditScopeValues(context),
  );
}
