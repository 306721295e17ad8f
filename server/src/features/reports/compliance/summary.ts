import { addCaption, addParagraph, drawTiles, type Tile } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { drawText } from '../../../pdf/text.js';
import { COLORS, PAGE, TEXT_STYLES, type Tone, TONES } from '../../../pdf/theme.js';
import { summarizeCounts } from '../../compliance/score.js';
import { formatCount, formatQuantity } from '../formatting.js';
import type { Entry } from './entryQueries.js';

const RING_RADIUS = 32;
const RING_THICKNESS = 7;
const RING_SIZE = 2 * RING_RADIUS + RING_THICKNESS;
const MIN_GOOD_PERCENT = 90;
const MIN_FAIR_PERCENT = 75;

export const BREAKDOWN = [
  { field: 'onTimeCount', label: 'On time', tone: 'success' },
  { field: 'lateCount', label: 'Late', tone: 'warning' },
  { field: 'overdueCount', label: 'Missed', tone: 'danger' },
  { field: 'skippedCount', label: 'Skipped', tone: 'warning' },
  { field: 'failedCount', label: 'Failed', tone: 'danger' },
  { field: 'deletedCount', label: 'Deleted', tone: 'warning' },
] as const;

/** Counts the printed rows instead of the dashboard's rollup, which has no counts by asset. */
export function summarizeEntries(entries: Entry[]) {
  const counts = entries.map(({ outcome, isLate, hasFailed }) => ({
    doneCount: Number(outcome === 'done'),
    lateCount: Number(outcome === 'done' && isLate),
    failedCount: Number(outcome === 'done' && hasFailed),
    overdueCount: Number(outcome === 'missed'),
    skippedCount: Number(outcome === 'skipped'),
  }));
  return {
    ...summarizeCounts(counts),
    deletedCount: entries.filter(entry => entry.deletedAt).length,
  };
}

export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

function getScoreTone(percent: number): Tone {
  if (percent >= MIN_GOOD_PERCENT) {
    return 'success';
  }
  return percent >= MIN_FAIR_PERCENT ? 'warning' : 'danger';
}

function drawScoreRing(document: PDFKit.PDFDocument, top: number, percent: number | null): void {
  const [x, y] = [PAGE.left + RING_SIZE / 2, top + RING_SIZE / 2];
  const circumference = 2 * Math.PI * RING_RADIUS;
  document.save().lineWidth(RING_THICKNESS).circle(x, y, RING_RADIUS).stroke(COLORS.border);
  if (percent) {
    // pdfkit starts a circle at nine o'clock.
    document
      .rotate(90, { origin: [x, y] })
      .dash((circumference * percent) / 100, { space: circumference });
    document.circle(x, y, RING_RADIUS).stroke(TONES[getScoreTone(percent)].mark);
  }
  document.restore();
  drawText(document, y - 10, {
    text: formatPercent(percent),
    x,
    align: 'center',
    style: TEXT_STYLES.figure,
  });
}

/** The tiles match the dashboard, so "0 Failed" alone would hide a failure that has no score. */
function addUnscoredFailureCount(layout: PageLayout, entries: Entry[]): void {
  const count = entries.filter(entry => entry.hasFailed && entry.outcome !== 'done').length;
  if (count > 0) {
    addParagraph(
      layout,
      `${formatQuantity(count, 'record')} outside the score also failed. See “Failed answers and what was done”.`,
      { ...TEXT_STYLES.label, color: TONES.danger.text },
    );
  }
}

export function addSummary(layout: PageLayout, entries: Entry[]): void {
  const { document } = layout;
  const summary = summarizeEntries(entries);
  const headline =
    summary.scoredCount === 0
      ? 'No checks were due in this period'
      : `${formatCount(summary.doneCount)} of ${formatQuantity(summary.scoredCount, 'scheduled check')} done`;
  const tiles = BREAKDOWN.map<Tile>(({ field, label, tone }) => ({
    label,
    value: formatCount(summary[field]),
    tone: summary[field] > 0 ? tone : 'neutral',
  }));

  layout.addBlock(RING_SIZE + 10, y => {
    const x = PAGE.left + RING_SIZE + 16;
    drawScoreRing(document, y, summary.compliancePercent);
    drawText(document, y + 2, { text: headline, x, style: TEXT_STYLES.heading });
    drawTiles(document, y + 24, tiles, x);
  });
  addCaption(
    layout,
    'The score is the share of scheduled checks that were done, not missed or skipped. A late check counts as done, and so does one with a failed answer. ' +
      'A missed check was past its due time and still not done when this report was produced. ' +
      'Deleted, extra and on-demand records are listed, but do not count towards the score.',
  );
  addUnscoredFailureCount(layout, entries);
}
