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
const LEGEND_STRIDE = 80;

/** `symbol` replaces the day's number, so that the calendar also reads in black and white. */
const DAY_STATES = {
  done: { label: 'Done', symbol: '', fill: '#C6F1DD', color: TONES.success.text },
  missed: { label: 'Missed', symbol: 'M', fill: TONES.danger.text, color: COLORS.onBrand },
  failed: { label: 'Failed', symbol: 'F', fill: '#FCC9C9', color: TONES.danger.text },
  skipped: { label: 'Skipped', symbol: 'S', fill: '#FFDFB3', color: TONES.warning.text },
  closed: {
    label: 'Park closed',
    symbol: 'C',
    fill: TONES.primary.fill,
    color: TONES.primary.text,
  },
  empty: { label: 'Nothing due', symbol: '–', fill: TONES.neutral.fill, color: COLORS.muted },
};

type DayState = keyof typeof DAY_STATES;

/** A day takes the first of these that one of its entries has. */
const ENTRY_STATES = ['missed', 'failed', 'skipped', 'done'] as const;

function drawCell(
  document: PDFKit.PDFDocument,
  x: number,
  y: number,
  state: (typeof DAY_STATES)[DayState],
  dayText = '',
) {
  const style = { ...TEXT_STYLES.label, size: 6.5, color: state.color };
  document.roundedRect(x, y, CELL_SIZE, CELL_SIZE, 2.5).fill(state.fill);
  drawText(document, y + 3, {
    text: state.symbol || dayText,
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
  const datedStates = new Set(
    entries.map(({ date, outcome, hasFailed }) => `${date} ${hasFailed ? 'failed' : outcome}`),
  );

  function getDayState(date: string): DayState {
    const isClosed = closedPeriods.some(
      ({ startsOn, endsOn }) => startsOn <= date && date <= endsOn,
    );
    return (
      ENTRY_STATES.find(state => datedStates.has(`${date} ${state}`)) ??
      (isClosed ? 'closed' : 'empty')
    );
  }

  addHeading(layout, 'Day by day');
  for (const [firstOfMonth, dates] of listDatesByMonth(range)) {
    layout.addBlock(CELL_STRIDE, y => {
      const text = formatParkTime(getStartOfParkDate(firstOfMonth), 'MMM yyyy');
      drawText(document, y + 2.5, { text, x: PAGE.left, style: TEXT_STYLES.label });
      for (const date of dates) {
        const day = Number(date.slice(-2));
        const x = PAGE.left + LABEL_WIDTH + (day - 1) * CELL_STRIDE;
        drawCell(document, x, y, DAY_STATES[getDayState(date)], String(day));
      }
    });
  }
  layout.addBlock(CELL_SIZE + 12, y => drawLegend(document, y + 7));
}
