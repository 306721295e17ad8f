import { createHash } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { CheckAnswerInput } from '../../src/features/checkRecords/schemas.js';
import type { CheckItem } from '../../src/features/checkTemplates/schemas.js';
import type { Task } from '../../src/features/tasks/schemas.js';

export type SeedTask = Task & { items: CheckItem[]; isDaily: boolean };

const DRIFT_PERIOD_DAYS = 9;

/** Returns a number from 0 to 1 that depends only on `keys`, so the seed is repeatable. */
export function getRandomFraction(...keys: unknown[]): number {
  return createHash('md5').update(JSON.stringify(keys)).digest().readUInt32BE() / 2 ** 32;
}

/** Returns the range of ordinary readings, inventing whichever limit `item` lacks. */
function getTypicalRange({ min, max, unit }: CheckItem): [number, number] {
  if (min !== undefined) {
    return [min, max ?? min + Math.max(1, Math.abs(min) * 0.15)];
  }
  if (max !== undefined) {
    return [max - Math.min(Math.abs(max) * 0.7, 5), max];
  }
  return unit === 'mg/l' ? [100, 180] : [2, 3];
}

/** Each asset's reading follows two slow waves with a little noise, and leaves its range to fail. */
function createReading(task: SeedTask, item: CheckItem, isFailure: boolean): number {
  const [low, high] = getTypicalRange(item);
  const phase = getRandomFraction(task.assetName, item.id);
  const cycleCount = task.dueAt.getTime() / millisecondsInDay / DRIFT_PERIOD_DAYS + phase;
  const noise = getRandomFraction(task.assetName, item.id, task.dueAt) - 0.5;
  const drift = Math.sin(2 * Math.PI * cycleCount) + Math.sin(2.3 * cycleCount);
  const passingPosition = 0.5 + 0.17 * drift + 0.2 * noise;
  const failingPosition = item.max === undefined ? -0.5 : 1.5;
  const value = low + (high - low) * (isFailure ? failingPosition : passingPosition);
  return Number(value.toFixed(high - low >= 10 ? 0 : 1));
}

/** Returns the items of `task` that have a failing answer. */
export function listFallibleItems({ items }: SeedTask): CheckItem[] {
  return items.filter(item => item.kind === 'bool' || (item.min ?? item.max) !== undefined);
}

/** Returns readings by item id that agree with the `chlorine-ratio` answer, if `task` has one. */
function createChlorineReadings(task: SeedTask, failedItem?: CheckItem): Record<string, number> {
  const freeItem = task.items.find(item => item.id === 'free-chlorine');
  if (!freeItem || !task.items.some(item => item.id === 'chlorine-ratio')) {
    return {};
  }
  if (failedItem?.id === 'chlorine-ratio') {
    return { 'free-chlorine': 1.2, 'combined-chlorine': 0.8 };
  }
  if (failedItem?.id === 'combined-chlorine') {
    return { 'free-chlorine': 2.7, 'combined-chlorine': 1.2 };
  }
  const freeReading = createReading(task, freeItem, freeItem === failedItem);
  // A ratio of 0.2 keeps combined chlorine under its limit even when `freeReading` is too high.
  const combinedReading = Number((freeReading * 0.2).toFixed(1));
  return { 'free-chlorine': freeReading, 'combined-chlorine': combinedReading };
}

export function createAnswers(task: SeedTask, failedItem?: CheckItem): CheckAnswerInput[] {
  const chlorineReadings = createChlorineReadings(task, failedItem);
  return task.items
    .filter(item => item.kind === 'bool' || item.kind === 'number')
    .map(item => {
      const isFailure = item === failedItem;
      const [value, actionNote] =
        item.kind === 'number'
          ? [
              chlorineReadings[item.id] ?? createReading(task, item, isFailure),
              'Adjusted it and will retest within the hour.',
            ]
          : [(item.expectedValue ?? true) !== isFailure, 'Made it safe and told the duty manager.'];
      return { itemId: item.id, value, actionNote: isFailure ? actionNote : undefined };
    });
}
