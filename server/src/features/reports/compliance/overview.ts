import { addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable, type Cell, type Column } from '../../../pdf/table.js';
import { drawText } from '../../../pdf/text.js';
import { PAGE, TEXT_STYLES } from '../../../pdf/theme.js';
import { MODULE_NAMES } from '../../modules/moduleKeys.js';
import { formatCheckLabel } from '../../tasks/messages.js';
import { formatCount } from '../formatting.js';
import type { CheckGroup, ModuleSection } from './checkGroups.js';
import { listFailureNotes } from './entryNotes.js';
import type { Entry } from './entryQueries.js';
import { BREAKDOWN, formatPercent, summarizeEntries } from './summary.js';

function getCountCells({ entries }: CheckGroup): Cell[] {
  const summary = summarizeEntries(entries);
  const counts = BREAKDOWN.map<Cell>(({ field, tone }) =>
    summary[field] > 0
      ? { text: formatCount(summary[field]), tone, isBold: true }
      : { text: '0', tone: 'neutral' },
  );
  return [...counts, { text: formatPercent(summary.compliancePercent), isBold: true }];
}

/** Adds each check's counts and first page. `getPageNumber` is called after layout. */
export async function addContents(
  layout: PageLayout,
  sections: ModuleSection[],
  getPageNumber: (group: CheckGroup) => number | undefined,
): Promise<void> {
  if (sections.length === 0) {
    return;
  }
  const numberTitles = [...BREAKDOWN.map(({ label }) => label), 'Score', 'Page'];
  addHeading(layout, 'Checks in this report');
  await addTable(layout, {
    isDense: true,
    columns: [
      { title: 'Check' },
      ...numberTitles.map<Column>(title => ({ title, width: 40, align: 'right' })),
    ],
    items: sections.flatMap(({ moduleKey, groups }) => groups.map(group => ({ moduleKey, group }))),
    toRow: ({ moduleKey, group }) => ({
      groupTitle: MODULE_NAMES[moduleKey],
      cells: [group.changedAt ? `${group.title} (changed)` : group.title, ...getCountCells(group)],
      drawOverlay: y =>
        drawText(layout.document, y, {
          text: String(getPageNumber(group)),
          x: PAGE.left + PAGE.contentWidth - 4,
          align: 'right',
          style: TEXT_STYLES.caption,
        }),
    }),
  });
}

function getScoringNote({ outcome }: Entry): string {
  if (outcome === 'deleted') {
    return ' (record deleted)';
  }
  return outcome === 'done' ? '' : ' (not in the score)';
}

/** Adds every record with a failed answer, oldest first, deleted ones included. */
export async function addFailures(layout: PageLayout, sections: ModuleSection[]): Promise<void> {
  const failures = sections
    .flatMap(section => section.groups)
    .flatMap(({ entries, items }) =>
      entries.filter(entry => entry.hasFailed).map(entry => ({ entry, items })),
    )
    .sort((first, second) => first.entry.timeMs - second.entry.timeMs);
  if (failures.length === 0) {
    return;
  }
  addHeading(layout, 'Failed answers and what was done');
  await addTable(layout, {
    isDense: true,
    columns: [{ title: 'Signed off', width: 107 }, { title: 'Check' }, { title: 'By', width: 110 }],
    items: failures,
    toRow: ({ entry, items }) => ({
      cells: [
        `${entry.actionDayLabel}, ${entry.actionTime}`,
        { text: formatCheckLabel(entry) + getScoringNote(entry), isBold: true },
        entry.actorName ?? '',
      ],
      notes: listFailureNotes(entry, items),
    }),
  });
}
