import { prepareStatement, queryRows } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import { buildParkClosedCondition } from '../closedPeriods/queries.js';
import { selectOverdueCount } from '../compliance/queries.js';
import { getComplianceWindow } from '../compliance/window.js';

/** Parallel arrays. A day's index counts from the start of the compliance window, and can repeat. */
export interface DailyCounts {
  dayIndexes: number[];
  doneCounts: number[];
  skippedCounts: number[];
  overdueCounts: number[];
}

export interface ParkCounts extends DailyCounts {
  id: string;
  name: string;
  postcode: string;
  overdueCount: number;
  dueTodayCount: number;
  openIncidentCount: number;
  ownIncidentClientIds: string[];
  expiringDocumentCount: number;
  expiredDocumentCount: number;
  hasTemplates: boolean;
  isClosedToday: boolean;
}

export function listParkCounts({ db, actor, now }: ActorContext, parkIds: string[]) {
  const { startsOn, endsOn: today } = getComplianceWindow(now);
  return queryRows<ParkCounts>(
    db,
    prepareStatement(`SELECT parks.id, parks.name, parks.postcode, days.due_today_count,
       days.day_indexes, days.done_counts, days.skipped_counts, days.overdue_counts,
       expiry.expiring_document_count, expiry.expired_document_count,
       (${selectOverdueCount('parks.id', '$4')}) AS overdue_count,
       open_incidents.open_incident_count, open_incidents.own_incident_client_ids,
       EXISTS (SELECT FROM check_templates WHERE park_id = parks.id AND deleted_at IS NULL)
         AS has_templates,
       ${buildParkClosedCondition('parks.id', '$3')} AS is_closed_today
     FROM parks,
       LATERAL (
         SELECT coalesce(json_agg(due_on - $2::date), '[]') AS day_indexes,
           coalesce(json_agg(done_count), '[]') AS done_counts,
           coalesce(json_agg(skipped_count), '[]') AS skipped_counts,
           coalesce(json_agg(overdue_count), '[]') AS overdue_counts,
           coalesce(sum(open_count - overdue_count) FILTER (WHERE due_on = $3), 0)
             AS due_today_count
         FROM list_park_task_counts(parks.id, $4)
         WHERE module_key = 'all' AND due_on BETWEEN $2 AND $3
       ) AS days,
       LATERAL (
         SELECT count(*) AS open_incident_count,
           coalesce(json_agg(client_id) FILTER (WHERE reported_by = $5), '[]')
             AS own_incident_client_ids
         FROM incidents WHERE park_id = parks.id AND status <> 'closed' AND deleted_at IS NULL
       ) AS open_incidents,
       LATERAL (
         SELECT count(*) FILTER (WHERE expires_on >= $3) AS expiring_document_count,
           count(*) FILTER (WHERE expires_on < $3) AS expired_document_count
         FROM current_documents
         WHERE park_id = parks.id AND expires_on <= get_expiry_horizon($3)
       ) AS expiry
     WHERE parks.id = ANY ($1)
     ORDER BY lower(parks.name), parks.id`),
    [parkIds, startsOn, today, now, actor.userId],
  );
}
