import { prepareStatement, queryRows } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import { selectOverdueCount } from '../compliance/queries.js';
import { getComplianceWindow } from '../compliance/window.js';

/** The threshold of the SQL function get_expiry_status, which cannot bound an index scan. */
const EXPIRING_SOON_DAYS = 30;

/** `dayIndex` counts from the first day of the compliance window, and can repeat. */
type DayCountsRow = [
  dayIndex: number,
  doneCount: number,
  skippedCount: number,
  overdueCount: number,
];

export interface ParkCounts {
  id: string;
  name: string;
  postcode: string;
  dayRows: DayCountsRow[] | null;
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
    prepareStatement(`SELECT parks.id, parks.name, parks.postcode, days.day_rows, days.due_today_count,
       expiry.expiring_document_count, expiry.expired_document_count,
       (${selectOverdueCount('parks.id', '$4')}) AS overdue_count,
       open_incidents.open_incident_count, open_incidents.own_incident_client_ids,
       EXISTS (SELECT FROM check_templates WHERE park_id = parks.id AND deleted_at IS NULL)
         AS has_templates,
       EXISTS (
         SELECT FROM closed_periods
         WHERE park_id = parks.id AND $3 BETWEEN starts_on AND ends_on AND deleted_at IS NULL
       ) AS is_closed_today
     FROM parks,
       LATERAL (
         SELECT
           to_json(array_agg(ARRAY[due_on - $2::date, done_count, skipped_count, overdue_count]))
             AS day_rows,
           coalesce(sum(open_count - overdue_count) FILTER (WHERE due_on = $3), 0)
             AS due_today_count
         FROM list_task_counts($4)
         WHERE park_id = parks.id AND module_key = 'all' AND due_on BETWEEN $2 AND $3
       ) AS days,
       LATERAL (
         SELECT count(*) AS open_incident_count,
           coalesce(json_agg(client_id) FILTER (WHERE reported_by = $6), '[]')
             AS own_incident_client_ids
         FROM incidents WHERE park_id = parks.id AND status <> 'closed' AND deleted_at IS NULL
       ) AS open_incidents,
       LATERAL (
         SELECT count(*) FILTER (WHERE expires_on >= $3) AS expiring_document_count,
           count(*) FILTER (WHERE expires_on < $3) AS expired_document_count
         FROM current_documents
         WHERE park_id = parks.id AND expires_on <= $3::date + $5::int
       ) AS expiry
     WHERE parks.id = ANY ($1)
     ORDER BY lower(parks.name), parks.id`),
    [parkIds, startsOn, today, now, EXPIRING_SOON_DAYS, actor.userId],
  );
}
