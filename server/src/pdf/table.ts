import { PDF_FONTS } from './createPdfDocument.js';
import type { PageLayout } from './PageLayout.js';
import { drawText, type TextSpan } from './text.js';
import { COLORS, PAGE, TEXT_STYLES, type TextStyle, type Tone, TONES } from './theme.js';

const CELL_PADDING = 4;
/** A taller row may continue on the next page. */
const MAX_UNBROKEN_ROW_HEIGHT = 140;

interface StyledCell {
  text: string;
  tone?: Tone;
  isBold?: boolean;
}

export type Cell = string | StyledCell;

export interface Column {
  title: string;
  /** Columns without a width share what remains. */
  width?: number;
  align?: 'right';
}

export interface Row {
  /** The last cell also spans any columns that have no cell. */
  cells: Cell[];
  /** Paragraphs under the cells, from the second column to the last. */
  notes?: Cell[];
  tone?: Tone;
  /** Shown above the first of the consecutive rows that share it, and again on each new page. */
  groupTitle?: string;
  /** Draws content that is known only after layout, such as a page number. */
  drawOverlay?(y: number): void;
}

interface Table {
  layout: PageLayout;
  columns: (Column & { x: number; width: number })[];
  style: TextStyle;
  rowPadding: number;
  /** Readings, names and times repeat, so equal cells share their spans. */
  spansByCellKey: Map<string, TextSpan[]>;
}

/** A row's wrapped text: the spans of each line. */
type Lines = TextSpan[][];

function positionColumns(columns: Column[]): Table['columns'] {
  const fixedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const sharedWidth =
    (PAGE.contentWidth - fixedWidth) / columns.filter(column => !column.width).length;
  let right = PAGE.left;
  return columns.map(({ width = sharedWidth, ...column }) => {
    right += width;
    return { ...column, width, x: right - width };
  });
}

function wrapCell(
  table: Table,
  cell: Cell,
  left: number,
  width: number,
  align?: 'right',
): TextSpan[] {
  const { text, tone, isBold }: StyledCell = typeof cell === 'string' ? { text: cell } : cell;
  const key = `${left} ${width} ${tone} ${isBold} ${text}`;
  let spans = table.spansByCellKey.get(key);
  if (!spans) {
    const color = tone ? TONES[tone].text : table.style.color;
    const style = { ...table.style, color, font: isBold ? PDF_FONTS.bold : table.style.font };
    const x = align ? left + width - CELL_PADDING : left + CELL_PADDING;
    spans = table.layout
      .wrapText(text, width - 1.5 * CELL_PADDING, style)
      .map(line => ({ text: line, x, style, align }));
    table.spansByCellKey.set(key, spans);
  }
  return spans;
}

function wrapRow(table: Table, { cells, notes = [] }: Row): Lines {
  const wrapToMargin = (cell: Cell, x: number) =>
    wrapCell(table, cell, x, PAGE.left + PAGE.contentWidth - x);
  const lines: Lines = [[]];
  table.columns.forEach(({ x, width, align }, index) => {
    const cell = cells[index];
    if (cell) {
      const isSpanning = index === cells.length - 1 && !align;
      const spans = isSpanning ? wrapToMargin(cell, x) : wrapCell(table, cell, x, width, align);
      spans.forEach((span, lineIndex) => (lines[lineIndex] ??= []).push(span));
    }
  });
  const noteSpans = notes.flatMap(note => wrapToMargin(note, table.columns[1]?.x ?? PAGE.left));
  return lines.concat(noteSpans.map(span => [span]));
}

function getRowHeight({ style, rowPadding }: Table, lines: Lines): number {
  return lines.length === 0 ? 0 : lines.length * style.lineHeight + 2 * rowPadding;
}

function addLines(table: Table, lines: Lines, { tone, drawOverlay }: Partial<Row>): void {
  if (lines.length === 0) {
    return;
  }
  const { document } = table.layout;
  const height = getRowHeight(table, lines);
  table.layout.addBlock(height, y => {
    if (tone) {
      document.rect(PAGE.left, y, PAGE.contentWidth, height).fill(TONES[tone].fill);
    }
    document.rect(PAGE.left, y + height - 0.4, PAGE.contentWidth, 0.4).fill(COLORS.border);
    lines.forEach((spans, index) => {
      const lineY = y + table.rowPadding + index * table.style.lineHeight;
      spans.forEach(span => drawText(document, lineY, span));
    });
    drawOverlay?.(y + table.rowPadding);
  });
}

interface TableOptions<Item> {
  /** There is no header row if every title is empty. */
  columns: Column[];
  items: Item[];
  toRow(item: Item, index: number): Row;
  isDense?: boolean;
}

/** Adds a full-width table whose header repeats on each page. No text is truncated. */
export async function addTable<Item>(
  layout: PageLayout,
  { columns, items, toRow, isDense }: TableOptions<Item>,
): Promise<void> {
  const style = isDense ? TEXT_STYLES.denseCell : TEXT_STYLES.cell;
  const table: Table = {
    layout,
    columns: positionColumns(columns),
    style,
    rowPadding: isDense ? 2 : 4,
    spansByCellKey: new Map(),
  };
  const wrapTitles = (titles: string[], tone?: Tone) =>
    titles.some(Boolean)
      ? wrapRow(table, { cells: titles.map(text => ({ text, tone, isBold: true })) })
      : [];
  const headerLines = wrapTitles(
    columns.map(column => column.title),
    'primary',
  );
  let groupTitle: string | undefined;
  let groupLines: Lines = [];

  for (const [index, item] of items.entries()) {
    const row = toRow(item, index);
    const lines = wrapRow(table, row);
    const isNewGroup = row.groupTitle !== groupTitle;
    if (isNewGroup) {
      groupTitle = row.groupTitle;
      groupLines = wrapTitles([groupTitle ?? '']);
    }
    const headingHeight =
      (index === 0 ? getRowHeight(table, headerLines) : 0) +
      (isNewGroup ? getRowHeight(table, groupLines) : 0);

    while (lines.length > 0) {
      const isNewPage = layout.reserveHeight(
        headingHeight + Math.min(getRowHeight(table, lines), MAX_UNBROKEN_ROW_HEIGHT),
      );
      if (isNewPage || index === 0) {
        addLines(table, headerLines, { tone: 'primary' });
      }
      if (isNewPage || isNewGroup) {
        addLines(table, groupLines, { tone: 'neutral' });
      }
      const lineCount = Math.floor(
        (layout.remainingHeight - 2 * table.rowPadding) / style.lineHeight,
      );
      addLines(table, lines.splice(0, Math.max(1, lineCount)), row);
      await layout.yieldToEventLoop();
    }
  }
  layout.addSpace(8);
}

/** Adds a table of label and value pairs, without those whose value is empty. */
export function addFacts(
  layout: PageLayout,
  facts: [label: string, value: Cell | null][],
): Promise<void> {
  return addTable(layout, {
    columns: [{ title: '', width: 110 }, { title: '' }],
    items: facts.filter(([, value]) => value),
    toRow: ([label, value]) => ({ cells: [{ text: label, tone: 'neutral' }, value ?? ''] }),
  });
}
