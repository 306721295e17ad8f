import type { CheckAnswer } from '../../checkRecords/schemas.js';
import type { CheckItem } from '../../checkTemplates/schemas.js';
import { formatAnswer } from '../formatting.js';

const appendUnit = (text: string, unit?: string) => (unit ? `${text} ${unit}`.trim() : text);

/** "7.2 to 7.8", "≤ 40 °C", or only the unit for a reading with no limits. */
export function formatLimits({ min, max, unit }: CheckItem): string {
  if (min === undefined) {
    return appendUnit(max === undefined ? '' : `≤ ${max}`, unit);
  }
  return appendUnit(max === undefined ? `≥ ${min}` : `${min} to ${max}`, unit);
}

/** " (limit 7.2 to 7.8)", " (should be Yes)", or "" for an item that cannot fail. */
export function formatRequirement(item: CheckItem): string {
  if (item.kind === 'bool') {
    return ` (should be ${item.expectedValue === false ? 'No' : 'Yes'})`;
  }
  return (item.min ?? item.max) === undefined ? '' : ` (limit ${formatLimits(item)})`;
}

/** "pH: 8.1 (limit 7.2 to 7.8)" */
export function describeAnswer(item: CheckItem, answer: CheckAnswer): string {
  const label = /[?:]$/.test(item.label) ? item.label : `${item.label}:`;
  const value = formatAnswer(item, answer);
  return answer.notApplicable
    ? `${label} ${value}`
    : `${label} ${appendUnit(value, item.unit)}${formatRequirement(item)}`;
}
