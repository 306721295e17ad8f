import { type Database, queryRows } from '../../../db/query.js';
import { addCaption, addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable } from '../../../pdf/table.js';
import { formatDateAtTime, PARK_TIME_ZONE } from '../../../utils/time.js';
import type { DateRange } from '../../compliance/window.js';
import { formatDateRange } from '../formatting.js';
import type { ReportScope } from '../scope.js';

interface ReportedPeriod extends DateRange {
  note: string;
  savedAt: Date;
  deletedAt: Date | null;
}

/**
 * Includes a period that was deleted after it began, because it still explains a gap. `savedAt`
 * reveals a period that was entered or changed afterwards.
 */
export function listReportedPeriods(db: Database, scope: ReportScope) {
  return queryRows<ReportedPeriod>(
    db,
    `SELECT starts_on, ends_on, note, deleted_at,
       (SELECT coalesce(max(created_at), period.created_at) FROM audit_events
        WHERE park_id = $1 AND created_at >= period.created_at AND entity_id = period.id
          AND action = 'updated') AS saved_at
     FROM closed_periods AS period
     WHERE park_id = $1 AND ends_on >= $2 AND starts_on <= $3
       AND (deleted_at IS NULL OR deleted_at AT TIME ZONE $4 > greatest(starts_on, $2))
     ORDER BY starts_on`,
    [scope.parkId, scope.startsOn, scope.endsOn, PARK_TIME_ZONE],
  );
}

export async function addClosedPeriods(
  layout: PageLayout,
  periods: ReportedPeriod[],
): Promise<void> {
  if (periods.length === 0) {
    return;
  }
  addHeading(layout, 'Closed periods');
  addCaption(
    layout,
    'While the park is closed, only the checks that are set to continue fall due.',
  );
  await addTable(layout, {
    isDense: true,
    columns: [
      { title: 'Park closed', width: 130 },
      { title: 'Note' },
      { title: 'Entered or last changed', width: 110 },
    ],
    items: periods,
    toRow: ({ note, savedAt, deletedAt, ...range }) => ({
      cells: [formatDateRange(range), note, formatDateAtTime(savedAt)],
      notes: deletedAt
        ? [{ text: `Cancelled on ${formatDateAtTime(deletedAt)}.`, tone: 'warning' }]
        : [],
    }),
  });
}
