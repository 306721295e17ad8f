import { type Database, queryRows } from '../../db/query.js';
import { getStartOfParkDate } from '../../utils/time.js';
import { getComplianceWindow } from '../compliance/window.js';

/** The threshold of the SQL function get_expiry_status, which cannot bound an index scan. */
const EXPIRING_SOON_DAYS = 30;

/** `dayIndex` counts from the first day of the compliance window, and can repeat. */
type DayCountsRow = [dayIndex: number, doneCount: number, skippedCount: number, openCount: number];

export interface ParkCounts {
  id: string;
  name: string;
  postcode: string;
  dayRows: DayCountsRow[] | null;
  overdueBeforeTodayCount: number;
  overdueTodayCount: number;
  openTodayCount: number;
  openIncidentCount: number;
  expiringDocumentCount: number;
  expiredDocumentCount: number;
  hasTemplates: boolean;
}

/**
 * Earlier days' overdue tasks are counted as all open tasks minus those due from today onwards,
 * so the number of rollup rows read does not depend on the length of a park's history.
 */
export function listParkCounts(db: Database, parkIds: string[], now: Date) {
  const { startsOn, endsOn: today } = getComplianceWindow(now);
  return queryRows<ParkCounts>(
    db,
    `SELECT parks.id, parks.name, parks.postcode, days.day_rows, days.open_today_count, expiry.*,
       (SELECT coalesce(sum(open_count), 0) FROM task_counts
        WHERE park_id = parks.id AND module_key = 'all' AND due_on = '-infinity')
         - days.open_from_today_count AS overdue_before_today_count,
       (SELECT count(*) FROM tasks
        WHERE park_id = parks.id AND status = 'open' AND due_at >= $4 AND due_at < $5)
         AS overdue_today_count,
       (SELECT count(*) FROM incidents
        WHERE park_id = parks.id AND status <> 'closed' AND deleted_at IS NULL)
         AS open_incident_count,
       EXISTS (SELECT FROM check_templates WHERE park_id = parks.id AND deleted_at IS NULL)
         AS has_templates
     FROM parks,
       LATERAL (
         SELECT
           to_json(array_agg(ARRAY[due_on - $2::date, done_count, skipped_count, open_count])
             FILTER (WHERE due_on <= $3)) AS day_rows,
           coalesce(sum(open_count) FILTER (WHERE due_on = $3), 0) AS open_today_count,
           coalesce(sum(open_count) FILTER (WHERE due_on >= $3), 0) AS open_from_today_count
         FROM task_counts
         WHERE park_id = parks.id AND module_key = 'all' AND due_on >= $2
       ) AS days,
       LATERAL (
         SELECT count(*) FILTER (WHERE expires_on >= $3) AS expiring_document_count,
           count(*) FILTER (WHERE expires_on < $3) AS expired_document_count
         FROM current_documents
         WHERE park_id = parks.id AND expires_on <= $3::date + $6::int
       ) AS expiry
     WHERE parks.id = ANY ($1)
     ORDER BY lower(parks.name), parks.id`,
    [parkIds, startsOn, today, getStartOfParkDate(today), now, EXPIRING_SOON_DAYS],
  );
}
