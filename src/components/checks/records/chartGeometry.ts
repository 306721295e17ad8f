import type { ReadingSeries } from '../../../api/generatedApi';

export const CHART_HEIGHT = 120;
/** Keeps the outermost dots and axis labels inside the chart. */
const CHART_PADDING = 8;
const MIN_TICK_SPACING = 16;

/** Maps the extent of `values` onto `start` to `end`. A single value maps to the middle. */
function createScale(values: number[], start: number, end: number) {
  const low = Math.min(...values);
  const span = Math.max(...values) - low;
  return (value: number) => start + (end - start) * (span === 0 ? 0.5 : (value - low) / span);
}

/** Positions a series' readings, its allowed band and its axis labels in a plot of `width`. */
export function getChartGeometry({ item: { min, max }, readings }: ReadingSeries, width: number) {
  const values = readings.map(reading => reading.value);
  const limits = [max, min].filter(limit => limit !== undefined);
  const times = readings.map(reading => Date.parse(reading.completedAt));
  const getX = createScale(times, CHART_PADDING, width - CHART_PADDING);
  // The margin keeps the edges of the band visible when every reading is in range.
  const margin = (Math.max(...values, ...limits) - Math.min(...values, ...limits)) / 4;
  const paddedLimits = limits.flatMap(limit => [limit - margin, limit + margin]);
  const getY = createScale(
    [...values, ...paddedLimits],
    CHART_HEIGHT - CHART_PADDING,
    CHART_PADDING,
  );

  // A limit takes precedence over the extreme reading whose label it would overlap.
  const ticks = [...limits, Math.max(...values), Math.min(...values)]
    .map(value => ({ value, y: getY(value) }))
    .filter(({ y }, index, allTicks) =>
      allTicks.slice(0, index).every(earlier => Math.abs(earlier.y - y) >= MIN_TICK_SPACING),
    )
    .slice(0, 2);

  return {
    ticks,
    points: readings.map(({ completedAt, value, failed }) => ({
      x: getX(Date.parse(completedAt)),
      y: getY(value),
      failed,
    })),
    band: limits.length > 0 && {
      top: max === undefined ? 0 : getY(max),
      bottom: min === undefined ? CHART_HEIGHT : getY(min),
    },
  };
}
