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
  deletedAt: Date | null;
}

/** Includes a period that was deleted after it began, because it still explains a gap. */
export function listReportedPeriods(db: Database, scope: ReportScope) {
  return queryRows<ReportedPeriod>(
    db,
    `SELECT starts_on, ends_on, note, deleted_at FROM closed_periods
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
    columns: [{ title: 'Park closed', width: 130 }, { title: 'Note' }],
    items: periods,
    toRow: ({ note, deletedAt, ...range }) => ({
      cells: [formatDateRange(range), note],
      notes: deletedAt
        ? [{ text: `Cancelled on ${formatDateAtTime(deletedAt)}.`, tone: 'warning' }]
        : [],
    }),
  });
}
