import { addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { drawText } from '../../../pdf/text.js';
import { COLORS, PAGE, TEXT_STYLES, TONES } from '../../../pdf/theme.js';
import { addCalendarDays, formatParkTime, getStartOfParkDate } from '../../../utils/time.js';
import type { DateRange } from '../../compliance/window.js';
import type { Entry } from './entryQueries.js';

const MAX_DAY_COUNT = 400;
const LABEL_WIDTH = 44;
const CELL_STRIDE = 15.5;
const CELL_SIZE = 14;
const LEGEND_STRIDE = 59;
const HEADER_HEIGHT = 10;
const MAX_DAYS_IN_MONTH = 31;

/** With `symbol`, the calendar also reads in black and white. */
const DAY_STATES = {
  done: { label: 'On time', symbol: '✓', fill: '#C6F1DD', color: TONES.success.text },
  missed: { label: 'Missed', symbol: 'M', fill: TONES.danger.text, color: COLORS.onBrand },
  failed: { label: 'Failed', symbol: 'F', fill: '#FCC9C9', color: TONES.danger.text },
  skipped: { label: 'Skipped', symbol: 'S', fill: '#FFDFB3', color: TONES.warning.text },
  deleted: { label: 'Deleted', symbol: 'D', fill: '#FFDFB3', color: TONES.warning.text },
  late: { label: 'Late', symbol: 'L', fill: TONES.warning.fill, color: TONES.warning.text },
  closed: { label: 'Closed', symbol: 'C', fill: TONES.primary.fill, color: TONES.primary.text },
  empty: { label: 'Nothing due', symbol: '–', fill: TONES.neutral.fill, color: COLORS.muted },
};

type DayState = keyof typeof DAY_STATES;

/** A day takes the first of these that one of its entries has. */
const ENTRY_STATES = ['missed', 'failed', 'skipped', 'deleted', 'late', 'done'] as const;

function getEntryState({ outcome, hasFailed, isLate }: Entry) {
  if (hasFailed) {
    return 'failed';
  }
  return outcome === 'done' && isLate ? 'late' : outcome;
}

const getCellX = (day: number) => PAGE.left + LABEL_WIDTH + (day - 1) * CELL_STRIDE;

function drawDayNumbers(document: PDFKit.PDFDocument, y: number): void {
  const style = { ...TEXT_STYLES.caption, size: 6.5 };
  for (let day = 1; day <= MAX_DAYS_IN_MONTH; day += 1) {
    const x = getCellX(day) + CELL_SIZE / 2;
    drawText(document, y, { text: String(day), x, align: 'center', style });
  }
}

function drawCell(
  document: PDFKit.PDFDocument,
  x: number,
  y: number,
  state: (typeof DAY_STATES)[DayState],
) {
  const style = { ...TEXT_STYLES.label, size: 6.5, color: state.color };
  document.roundedRect(x, y, CELL_SIZE, CELL_SIZE, 2.5).fill(state.fill);
  drawText(document, y + 3, {
    text: state.symbol,
    x: x + CELL_SIZE / 2,
    align: 'center',
    style,
  });
}

function drawLegend(document: PDFKit.PDFDocument, y: number): void {
  Object.values(DAY_STATES).forEach((state, index) => {
    const x = PAGE.left + LABEL_WIDTH + index * LEGEND_STRIDE;
    drawCell(document, x, y, state);
    drawText(document, y + 2.5, {
      text: state.label,
      x: x + CELL_SIZE + 4,
      style: TEXT_STYLES.caption,
    });
  });
}

function listDatesByMonth({ startsOn, endsOn }: DateRange): Map<string, string[]> {
  const datesByMonth = new Map<string, string[]>();
  for (let date = startsOn; date <= endsOn; date = addCalendarDays(date, 1)) {
    const firstOfMonth = `${date.slice(0, 7)}-01`;
    datesByMonth.set(firstOfMonth, [...(datesByMonth.get(firstOfMonth) ?? []), date]);
  }
  return datesByMonth;
}

/** Adds each day's worst outcome, unless `range` is empty or longer than MAX_DAY_COUNT. */
export function addCalendar(
  layout: PageLayout,
  range: DateRange,
  entries: Entry[],
  closedPeriods: DateRange[],
): void {
  if (
    range.endsOn < range.startsOn ||
    range.endsOn >= addCalendarDays(range.startsOn, MAX_DAY_COUNT)
  ) {
    return;
  }
  const { document } = layout;
  const datedStates = new Set(entries.map(entry => `${entry.date} ${getEntryState(entry)}`));

  function getDayState(date: string): DayState {
    const isClosed = closedPeriods.some(
      ({ startsOn, endsOn }) => startsOn <= date && date <= endsOn,
    );
    return (
      ENTRY_STATES.find(state => datedStates.has(`${date} ${state}`)) ??
      (isClosed ? 'closed' : 'empty')
    );
  }

  addHeading(layout, 'Each day’s worst result');
  layout.addBlock(HEADER_HEIGHT, y => drawDayNumbers(document, y));
  for (const [firstOfMonth, dates] of listDatesByMonth(range)) {
    layout.addBlock(CELL_STRIDE, y => {
      const text = formatParkTime(getStartOfParkDate(firstOfMonth), 'MMM yyyy');
      drawText(document, y + 2.5, { text, x: PAGE.left, style: TEXT_STYLES.label });
      for (const date of dates) {
        drawCell(document, getCellX(Number(date.slice(-2))), y, DAY_STATES[getDayState(date)]);
      }
    });
  }
  layout.addBlock(CELL_SIZE + 12, y => drawLegend(document, y + 7));
}
