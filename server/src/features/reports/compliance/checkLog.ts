import { addCaption, addHeading, addParagraph } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable, type Cell, type Column } from '../../../pdf/table.js';
import { TEXT_STYLES, type Tone } from '../../../pdf/theme.js';
import { formatDateAtTime } from '../../../utils/time.js';
import type { CheckItem } from '../../checkTemplates/schemas.js';
import { MODULE_NAMES } from '../../modules/moduleKeys.js';
import { formatAnswer, formatEnumValue } from '../formatting.js';
import type { CheckGroup, ModuleSection } from './checkGroups.js';
import { listEntryNotes } from './entryNotes.js';
import type { Entry } from './entryQueries.js';
import { formatLimits, formatRequirement } from './itemText.js';
import { addReadingCharts } from './readingCharts.js';

/** Further readings are written out under their row. */
const MAX_READING_COLUMN_COUNT = 4;
const MAX_COLUMN_LABEL_LENGTH = 48;
const MIN_GROUP_HEIGHT = 190;

interface LogColumn extends Column {
  getCell(entry: Entry): Cell | null;
}

function getRowTone({ outcome, hasFailed }: Entry): Tone | undefined {
  if (outcome === 'skipped' || outcome === 'deleted') {
    return 'warning';
  }
  return outcome === 'missed' || hasFailed ? 'danger' : undefined;
}

function getResultCell(entry: Entry): Cell {
  const { outcome, hasFailed, isLate } = entry;
  const tone = getRowTone(entry) ?? (isLate ? 'warning' : 'success');
  const words = ['missed', 'skipped', 'deleted'].includes(outcome)
    ? [formatEnumValue(outcome)]
    : [hasFailed ? 'Failed' : 'Passed', isLate && 'late', outcome === 'extra' && 'extra'];
  return { text: words.filter(Boolean).join(', '), tone, isBold: tone !== 'success' };
}

const markFailure = (text: string, hasFailed: boolean): Cell =>
  hasFailed ? { text, tone: 'danger', isBold: true } : text;

function createReadingColumn(item: CheckItem, itemNumber: number): LogColumn {
  const label = item.label.length > MAX_COLUMN_LABEL_LENGTH ? `Item ${itemNumber}` : item.label;
  return {
    title: `${label}\n${formatLimits(item)}`.trim(),
    getCell({ answers }) {
      const answer = answers.find(({ itemId }) => itemId === item.id);
      return answer ? markFailure(formatAnswer(item, answer), answer.failed) : null;
    },
  };
}

function getYesNoCell(entry: Entry): Cell | null {
  const answers = entry.answers.filter(({ value }) => typeof value === 'boolean');
  const passedCount = answers.filter(answer => !answer.failed).length;
  return answers.length > 0
    ? markFailure(`${passedCount} of ${answers.length}`, passedCount < answers.length)
    : null;
}

function createColumns(items: CheckItem[], readingItems: CheckItem[]): LogColumn[] {
  const answerColumns = readingItems.map(item =>
    createReadingColumn(item, items.indexOf(item) + 1),
  );
  if (items.some(item => item.kind === 'bool')) {
    const heading =
      readingItems.length > 0
        ? { title: 'Yes/no passed', width: 36 }
        : { title: 'Yes/no items passed' };
    answerColumns.push({ ...heading, getCell: getYesNoCell });
  }
  if (answerColumns.length === 0) {
    answerColumns.push({ title: 'Task', getCell: entry => entry.title });
  }
  return [
    { title: 'Date', width: 76, getCell: entry => entry.dayLabel },
    { title: 'Due', width: 31, getCell: entry => entry.dueTime ?? '–' },
    {
      title: 'Done',
      width: 31,
      getCell: entry => (entry.outcome === 'skipped' ? null : entry.actionTime),
    },
    ...answerColumns,
    { title: 'By', width: 71, getCell: entry => entry.actorName },
    { title: 'Result', width: 54, getCell: getResultCell },
  ];
}

function addGroup(layout: PageLayout, { title, items, entries, changedAt }: CheckGroup) {
  const readingItems = items
    .filter(item => item.kind === 'number')
    .slice(0, MAX_READING_COLUMN_COUNT);
  const columns = createColumns(items, readingItems);
  addParagraph(
    layout,
    changedAt ? `${title}, as changed on ${formatDateAtTime(changedAt)}` : title,
    TEXT_STYLES.subheading,
  );
  if (items.length > 0) {
    addCaption(
      layout,
      items
        .map((item, index) => `${index + 1}.\u00A0${item.label}${formatRequirement(item)}`)
        .join(' · '),
    );
  }
  addReadingCharts(layout, readingItems, entries);
  return addTable(layout, {
    isDense: true,
    columns,
    items: entries,
    toRow: entry => ({
      cells: columns.map(column => column.getCell(entry) ?? ''),
      notes: listEntryNotes(entry, items, readingItems),
      tone: getRowTone(entry),
      groupTitle: entry.assetName ? `${entry.assetName} · ${title}` : title,
    }),
  });
}

/** Adds every entry, by module and checklist. Returns the page on which each group starts. */
export async function addCheckLog(
  layout: PageLayout,
  sections: ModuleSection[],
): Promise<Map<CheckGroup, number>> {
  const pageNumbers = new Map<CheckGroup, number>();
  for (const { moduleKey, groups } of sections) {
    addHeading(layout, `${MODULE_NAMES[moduleKey]}: every check`, MIN_GROUP_HEIGHT + 30);
    for (const group of groups) {
      layout.reserveHeight(MIN_GROUP_HEIGHT);
      pageNumbers.set(group, layout.pages.length);
      await addGroup(layout, group);
      layout.addSpace(4);
    }
  }
  return pageNumbers;
}
