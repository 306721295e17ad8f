import { type Database, queryRows } from '../../db/query.js';
import type { ModuleKey } from '../modules/moduleKeys.js';

/** A dated record at one park. A training record has one row for each of its holder's parks. */
export interface ExpiringRecord {
  targetType: 'document' | 'risk_assessment' | 'training_record';
  id: string;
  /** Null for training whose holder is assigned to no park. */
  parkId: string | null;
  moduleKey: ModuleKey;
  title: string;
  /** For a risk assessment, its review date. */
  expiresOn: string;
  /** Negative once `expiresOn` has passed. */
  remainingDayCount: number;
  /** The uploader, approver or holder, if they can still access the record. */
  ownerUserId: string | null;
  holderName: string | null;
  managerUserIds: string[];
}

interface ExpiryFilter {
  today: string;
  minDayCount?: number;
  maxDayCount: number;
  recordIds?: string[];
}

const DATED_RECORDS = `
  SELECT 'document' AS target_type, id, documents.park_id, module_key, title, expires_on,
    user_id AS owner_user_id, NULL AS holder_name
  FROM current_documents AS documents
  LEFT JOIN park_recipients AS owners
    ON (owners.park_id, user_id) = (documents.park_id, uploaded_by)
  UNION ALL
  SELECT 'risk_assessment', id, assessments.park_id, 'risk', title, review_on, user_id, NULL
  FROM approved_risk_assessments AS assessments
  LEFT JOIN park_recipients AS owners
    ON (owners.park_id, user_id) = (assessments.park_id, approved_by)
  UNION ALL
  SELECT 'training_record', training.id, parks.id, 'training', course, expires_on, user_id,
    display_name
  FROM current_training_records AS training
  JOIN members ON members.id = member_id AND members.status = 'active'
  LEFT JOIN parks ON parks.id = ANY (park_ids) AND parks.deleted_at IS NULL`;

/** Returns the records whose `remainingDayCount` is within the filter's bounds, soonest first. */
export function listExpiringRecords(
  db: Database,
  { today, minDayCount, maxDayCount, recordIds }: ExpiryFilter,
) {
  return queryRows<ExpiringRecord>(
    db,
    `SELECT records.*, expires_on - $1::date AS remaining_day_count,
       ARRAY(SELECT user_id FROM park_managers WHERE park_id = records.park_id ORDER BY user_id)
         AS manager_user_ids
     FROM (${DATED_RECORDS}) AS records
     LEFT JOIN parks ON parks.id = records.park_id
     WHERE parks.deleted_at IS NULL
       AND ($2::int IS NULL OR expires_on >= $1::date + $2::int)
       AND expires_on <= $1::date + $3::int
       AND ($4::uuid[] IS NULL OR records.id = ANY ($4))
     ORDER BY expires_on, records.id, records.park_id`,
    [today, minDayCount, maxDayCount, recordIds],
  );
}

/** A holder's own training reminders have no park, so losing park access does not hide them. */
export async function deleteOwnTrainingReminders(db: Database, userId: string): Promise<void> {
  await db.query(
    `DELETE FROM notifications
     WHERE user_id = $1 AND target_type = 'training_record' AND park_id IS NULL`,
    [userId],
  );
}
