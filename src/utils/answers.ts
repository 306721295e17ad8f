import type { CheckAnswerInput, CheckItem } from '../api/generatedApi';
import { t } from '../i18n';
import { countDecimals, formatNumber } from './numbers';
import { NO_BREAK_SPACE } from './text';

type Failure = 'tooHigh' | 'tooLow' | 'unexpected';

/** An item with its answer, which is undefined if an optional item was left empty. */
export interface AnsweredItem {
  item: CheckItem;
  answer: CheckAnswerInput | undefined;
  failure: Failure | undefined;
}

/** Returns why `value` fails `item`, or undefined. Limits are inclusive, as on the server. */
export function getFailure(item: CheckItem, value: CheckAnswerInput['value']): Failure | undefined {
  if (typeof value === 'boolean') {
    return value === (item.expectedValue ?? true) ? undefined : 'unexpected';
  }
  if (typeof value !== 'number') {
    return undefined;
  }
  if (value < (item.min ?? -Infinity)) {
    return 'tooLow';
  }
  return value > (item.max ?? Infinity) ? 'tooHigh' : undefined;
}

export function evaluateAnswers(items: CheckItem[], answers: CheckAnswerInput[]): AnsweredItem[] {
  return items.map(item => {
    const answer = answers.find(({ itemId }) => itemId === item.id);
    return { item, answer, failure: getFailure(item, answer?.value) };
  });
}

export function countFailures(answeredItems: AnsweredItem[]): number {
  return answeredItems.filter(({ failure }) => failure).length;
}

export function hasLimits({ min, max }: CheckItem): boolean {
  return min !== undefined || max !== undefined;
}

/** Formats `value` with as many decimals as the limits of `item`: "7.0" beside "7.6". */
export function formatReading({ min = 0, max = 0 }: CheckItem, value: number): string {
  return formatNumber(value, Math.min(1, Math.max(countDecimals(min), countDecimals(max))));
}

export function formatReadingWithUnit(item: CheckItem, value: number): string {
  return [formatReading(item, value), item.unit].filter(Boolean).join(NO_BREAK_SPACE);
}

/** "7.2 to 7.8", "at least 50 °C" or "no more than 8 °C". Undefined if `item` has no limits. */
export function formatRange(item: CheckItem): string | undefined {
  const { min, max } = item;
  if (max === undefined) {
    return min === undefined
      ? undefined
      : t('checks.range.atLeast', { min: formatReadingWithUnit(item, min) });
  }
  const maxText = formatReadingWithUnit(item, max);
  return min === undefined
    ? t('checks.range.atMost', { max: maxText })
    : t('checks.range.between', { min: formatReading(item, min), max: maxText });
}

export function formatAnswer({ item, answer }: AnsweredItem): string {
  const { value, notApplicable, photoIds = [] } = answer ?? {};
  if (notApplicable) {
    return t('checks.answers.notApplicable');
  }
  if (photoIds.length > 0) {
    return t('checks.answers.photoCount', { count: photoIds.length });
  }
  if (typeof value === 'boolean') {
    return t(value ? 'checks.answers.yes' : 'checks.answers.no');
  }
  if (typeof value === 'number') {
    return formatReadingWithUnit(item, value);
  }
  return value || t('checks.answers.empty');
}
