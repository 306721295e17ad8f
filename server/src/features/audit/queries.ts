import { createParameters, joinConditions } from '../../db/parameters.js';
import { queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement } from '../../http/pagination.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import type {
  AuditActor,
  AuditEvent,
  ListAuditActorsQuery,
  ListAuditEventsQuery,
} from './schemas.js';

// $1 to $3 come from getParkVisibilityValues. Only an admin reads the organisation's own events.
const IS_ORGANISATION_EVENT_VISIBLE = 'org_id = $1 AND park_id IS NULL AND $3';

// The alias applies IS_PARK_VISIBLE without a join. A null park_id passes it only for an admin.
const SELECT_VISIBLE_ACTOR_IDS = `
  SELECT actor_id FROM (SELECT org_id, park_id AS id, actor_id FROM audit_actors) AS parks
  WHERE ${IS_PARK_VISIBLE}`;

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

const IS_FAILED_CHECK = `entity_type = 'check_record' AND action = 'completed'
  AND (SELECT failed_count > 0 FROM check_records WHERE id = entity_id) IS TRUE`;

/** Returns up to `limit + 1` rows, newest first. */
export function listAuditEvents(context: ActorContext, query: ListAuditEventsQuery) {
  const { parkId, actorId, action, cursor, limit } = query;
  const { values, bind } = createParameters(...getParkVisibilityValues(context));
  const newestFirst = `ORDER BY created_at DESC, sequence_number DESC LIMIT ${limit + 1}`;
  const condition = joinConditions([
    actorId && `actor_id = ${bind(actorId)}`,
    action && `action = ${bind(action)}`,
    // Implies the predicate of the index audit_events_by_action.
    action && action !== 'completed' && `action <> 'completed'`,
    cursor &&
      `(created_at, sequence_number) <
        (${bind(cursor.sortKey.createdAt)}, ${bind(cursor.sortKey.sequenceNumber)})`,
  ]);
  const selectKeys = `SELECT id, created_at, sequence_number FROM audit_events WHERE ${condition}`;
  const parkCondition = joinConditions([IS_PARK_VISIBLE, parkId && `parks.id = ${bind(parkId)}`]);
  const organisationCondition = parkId ? 'false' : IS_ORGANISATION_EVENT_VISIBLE;
  const sql = `
    WITH page AS (
      SELECT latest.* FROM parks
      CROSS JOIN LATERAL (${selectKeys} AND park_id = parks.id ${newestFirst}) AS latest
      WHERE ${parkCondition}
      UNION ALL (${selectKeys} AND ${organisationCondition} ${newestFirst})
      ${newestFirst})
    SELECT events.id, events.sequence_number, park_id, park.name AS park_name, actor_id, actor_name,
      action, entity_type, entity_id, entity_label, detail, events.created_at, ${TARGET} AS target,
      ${IS_FAILED_CHECK} AS is_failed_check
    FROM page
    JOIN audit_events AS events ON events.id = page.id
    LEFT JOIN parks AS park ON park.id = events.park_id
    ${newestFirst}`;
  return queryRows<Omit<AuditEvent, 'actionText'> & { sequenceNumber: number }>(
    context.db,
    prepareListStatement(sql, query),
    values,
  );
}

/** Returns up to `limit + 1` people who have an event in scope, removed ones included, by name. */
export function listAuditActors(context: ActorContext, query: ListAuditActorsQuery) {
  const { search, cursor, limit } = query;
  const { values, bind } = createParameters(...getParkVisibilityValues(context));
  const condition = joinConditions([
    `user_id IN (${SELECT_VISIBLE_ACTOR_IDS})`,
    buildSearchCondition(search, bind, pattern => `search_name LIKE ${pattern}`),
    cursor &&
      `(lower(display_name), user_id) > (lower(${bind(cursor.sortKey)}), ${bind(cursor.id)})`,
  ]);
  const sql = `
    SELECT user_id AS id, display_name, status = 'removed' AS is_removed
    FROM members WHERE org_id = $1 AND ${condition}
    ORDER BY lower(display_name), user_id LIMIT ${limit + 1}`;
  // Not prepared: a generic plan cannot drop the park condition for an admin.
  return queryRows<AuditActor>(context.db, sql, values);
}
