import { createFieldError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import type { CheckAnswer, CheckAnswerInput } from './schemas.js';

type Evaluation = Omit<CheckAnswer, 'itemId'>;

function createAnswerError(message: string) {
  return createFieldError('answers', message);
}

function evaluatePhotos(item: CheckItem, { value, photoIds = [] }: CheckAnswerInput) {
  const result = idSchema.array().safeParse(value ? [value, ...photoIds] : photoIds);
  if (!result.success) {
    throw createAnswerError(`Add the photo for “${item.label}” again.`);
  }
  const [firstPhotoId] = result.data;
  return firstPhotoId
    ? { value: firstPhotoId, failed: false, photoIds: [...new Set(result.data)] }
    : undefined;
}

/** Returns undefined for an optional item that was left empty. */
function evaluateAnswer(item: CheckItem, input: CheckAnswerInput): Evaluation | undefined {
  const { value } = input;
  if (input.notApplicable) {
    if (!item.allowNotApplicable) {
      throw createAnswerError(`“${item.label}” can’t be marked as not applicable.`);
    }
    return { value: null, failed: false, notApplicable: true };
  }
  switch (item.kind) {
    case 'bool':
      if (typeof value !== 'boolean') {
        throw createAnswerError(`Answer yes or no to “${item.label}”.`);
      }
      return { value, failed: value !== (item.expectedValue ?? true) };
    case 'number':
      if (typeof value !== 'number') {
        throw createAnswerError(`Enter a number for “${item.label}”.`);
      }
      return { value, failed: value < (item.min ?? -Infinity) || value > (item.max ?? Infinity) };
    case 'text': {
      const text = String(value ?? '');
      return text ? { value: text, failed: false } : undefined;
    }
    case 'photo':
      return evaluatePhotos(item, input);
  }
}

/** Validates `inputs` against `items`, and returns the answers in item order with `failed` set. */
export function evaluateAnswers(items: CheckItem[], inputs: CheckAnswerInput[]): CheckAnswer[] {
  const inputByItemId = new Map(inputs.map(input => [input.itemId, input]));
  if (items.filter(item => inputByItemId.has(item.id)).length !== inputs.length) {
    throw createAnswerError('An answer is repeated, or isn’t part of this check.');
  }
  return items.flatMap(item => {
    const input = inputByItemId.get(item.id) ?? { itemId: item.id };
    const evaluation = evaluateAnswer(item, input);
    const actionNote = input.actionNote || undefined;
    return evaluation ? [{ itemId: item.id, ...evaluation, actionNote }] : [];
  });
}
