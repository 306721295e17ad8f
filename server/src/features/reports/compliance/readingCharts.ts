import type { PageLayout } from '../../../pdf/PageLayout.js';
import { drawText, truncateText } from '../../../pdf/text.js';
import { COLORS, PAGE, TEXT_STYLES, TONES } from '../../../pdf/theme.js';
import { formatParkTime } from '../../../utils/time.js';
import type { CheckItem } from '../../checkTemplates/schemas.js';
import type { Entry } from './entryQueries.js';

const MIN_POINT_COUNT = 5;
const PLOT_HEIGHT = 48;
const TITLE_HEIGHT = 14;
const AXIS_WIDTH = 20;
const GAP = 10;
const AXIS_STYLE = { ...TEXT_STYLES.caption, size: 6.5 };

interface Series {
  item: CheckItem;
  points: { timeMs: number; value: number; failed: boolean }[];
}

function toSeries(item: CheckItem, entries: Entry[]): Series {
  const points = entries.flatMap(({ timeMs, answers, deletedAt }) => {
    const answer = answers.find(({ itemId }) => itemId === item.id);
    return typeof answer?.value === 'number' && !deletedAt
      ? [{ timeMs, value: answer.value, failed: answer.failed }]
      : [];
  });
  return { item, points };
}

/** Maps the extent of `values` linearly onto `start` to `end`. */
function createScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const getPosition = (value: number) =>
    start + (end - start) * (max === min ? 0.5 : (value - min) / (max - min));
  return { min, max, getPosition };
}

function drawChart(
  document: PDFKit.PDFDocument,
  { item, points }: Series,
  x: number,
  y: number,
  width: number,
) {
  const [left, right] = [x + AXIS_WIDTH, x + width];
  const [top, bottom] = [y + TITLE_HEIGHT, y + TITLE_HEIGHT + PLOT_HEIGHT];
  const limits = [item.min, item.max].filter(limit => limit !== undefined);
  const timeScale = createScale(
    points.map(point => point.timeMs),
    left + 3,
    right - 3,
  );
  const valueScale = createScale(
    [...limits, ...points.map(point => point.value)],
    bottom - 5,
    top + 5,
  );

  if (limits.length > 0) {
    const bandTop = item.max === undefined ? top : valueScale.getPosition(item.max);
    const bandBottom = item.min === undefined ? bottom : valueScale.getPosition(item.min);
    document.rect(left, bandTop, right - left, bandBottom - bandTop).fill(TONES.success.fill);
  }
  document
    .lineWidth(0.5)
    .rect(left, top, right - left, PLOT_HEIGHT)
    .stroke(COLORS.border);
  // Points are not joined, because a line would imply readings on the days that were missed.
  for (const { timeMs, value, failed } of points) {
    document
      .circle(timeScale.getPosition(timeMs), valueScale.getPosition(value), failed ? 1.9 : 0.9)
      .fill(failed ? TONES.danger.text : COLORS.accent);
  }

  const style = TEXT_STYLES.label;
  drawText(document, y + 2, {
    text: truncateText(document, item.label, right - left, style),
    x: left,
    style,
  });
  for (const value of limits.length > 0 ? limits : [valueScale.min, valueScale.max]) {
    drawText(document, valueScale.getPosition(value) - 4, {
      text: String(value),
      x: left - 3,
      align: 'right',
      style: AXIS_STYLE,
    });
  }
  const formatDay = (timeMs: number) => formatParkTime(new Date(timeMs), 'd MMM');
  drawText(document, bottom + 2, { text: formatDay(timeScale.min), x: left, style: AXIS_STYLE });
  drawText(document, bottom + 2, {
    text: formatDay(timeScale.max),
    x: right,
    align: 'right',
    style: AXIS_STYLE,
  });
}

/** Plots each of `items` against its limits, unless `entries` cover several assets. */
export function addReadingCharts(layout: PageLayout, items: CheckItem[], entries: Entry[]): void {
  if (entries.some(entry => entry.assetName !== entries[0]?.assetName)) {
    return;
  }
  const charts = items
    .map(item => toSeries(item, entries))
    .filter(series => series.points.length >= MIN_POINT_COUNT);
  if (charts.length > 0) {
    const stride = (PAGE.contentWidth + GAP) / charts.length;
    layout.addBlock(TITLE_HEIGHT + PLOT_HEIGHT + 18, y =>
      charts.forEach((series, index) =>
        drawChart(layout.document, series, PAGE.left + index * stride, y, stride - GAP),
      ),
    );
  }
}
