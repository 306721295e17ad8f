import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { CheckAnswerInput, CheckItem } from '../../../api/generatedApi';
import { t } from '../../../i18n';
import { getFailure } from '../../../utils/answers';
import { parseNumber } from '../../../utils/numbers';
import {
  createTextSchema,
  getNumberError,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
} from '../../../utils/validation';

const answerValuesSchema = z.object({
  itemId: z.string(),
  /** A text answer, or a reading as typed. */
  text: createTextSchema(MAX_LONG_TEXT_LENGTH),
  choice: z.boolean().nullable(),
  photoIds: z.array(z.string()),
  notApplicable: z.boolean(),
  actionNote: createTextSchema(MAX_LONG_TEXT_LENGTH),
});

const checkValuesSchema = z.object({
  /** One for each item, in the same order. */
  answers: z.array(answerValuesSchema),
  note: createTextSchema(MAX_LONG_TEXT_LENGTH),
  photoIds: z.array(z.string()),
});

export type AnswerValues = z.output<typeof answerValuesSchema>;
export type CheckValues = z.output<typeof checkValuesSchema>;
export type CheckControl = Control<CheckValues, unknown, CheckValues>;

/** Restores `saved` by item id, because the template may have changed since it was saved. */
export function createCheckValues(items: CheckItem[], saved?: CheckValues): CheckValues {
  const answers = items.map(({ id: itemId, allowNotApplicable }) => {
    const savedAnswer = saved?.answers.find(answer => answer.itemId === itemId);
    const notApplicable = Boolean(allowNotApplicable && savedAnswer?.notApplicable);
    const emptyAnswer = { itemId, text: '', choice: null, photoIds: [], actionNote: '' };
    return { ...emptyAnswer, ...savedAnswer, notApplicable };
  });
  return { note: '', photoIds: [], ...saved, answers };
}

/** Returns the request's answer, or undefined while `values` hold none that is valid. */
export function toAnswer(item: CheckItem, values: AnswerValues): CheckAnswerInput | undefined {
  const { itemId, text, choice, photoIds, notApplicable, actionNote } = values;
  if (notApplicable) {
    return { itemId, notApplicable };
  }
  if (item.kind === 'photo') {
    return photoIds.length > 0 ? { itemId, photoIds } : undefined;
  }
  const value = { bool: choice, number: parseNumber(text), text: text.trim() || null }[item.kind];
  if (value === null || value === undefined) {
    return undefined;
  }
  return { itemId, value, ...(getFailure(item, value) && actionNote ? { actionNote } : {}) };
}

export function toAnswers(items: CheckItem[], answers: AnswerValues[]): CheckAnswerInput[] {
  return items.flatMap((item, index) => (answers[index] && toAnswer(item, answers[index])) ?? []);
}

function getAnswerError(item: CheckItem, values: AnswerValues): string | undefined {
  if (item.kind === 'text' || item.kind === 'photo' || toAnswer(item, values)) {
    return undefined;
  }
  if (item.kind === 'bool') {
    return t('checks.validation.choice');
  }
  return values.text ? getNumberError(values.text) : t('checks.validation.readingMissing');
}

export function createCheckSchema(items: CheckItem[]) {
  return checkValuesSchema.superRefine(({ answers, photoIds }, context) => {
    items.forEach((item, index) => {
      const message = answers[index] && getAnswerError(item, answers[index]);
      if (message) {
        context.addIssue({ code: 'custom', path: ['answers', index], message });
      }
    });
    if (photoIds.length + answers.flatMap(answer => answer.photoIds).length > MAX_PHOTO_COUNT) {
      const message = t('checks.validation.photoCount', { maxCount: MAX_PHOTO_COUNT });
      context.addIssue({ code: 'custom', path: ['photoIds'], message });
    }
  });
}
