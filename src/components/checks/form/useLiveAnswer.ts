import type { CheckItem } from '../../../api/generatedApi';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { type AnsweredItem, getFailure } from '../../../utils/answers';
import { type AnswerValues, toAnswer } from './checkValues';

const TYPING_PAUSE_MS = 900;

/**
 * Evaluates an answer as it is typed. A reading that more digits could bring into range, such as
 * "7" on the way to "7.4", counts as unanswered until the typing pauses.
 */
export function useLiveAnswer(item: CheckItem, values: AnswerValues): AnsweredItem {
  const isTyping = useDebouncedValue(values.text, TYPING_PAUSE_MS) !== values.text;
  const answer = toAnswer(item, values);
  const failure = getFailure(item, answer?.value);
  const isTooSmall = failure === (Number(answer?.value) < 0 ? 'tooHigh' : 'tooLow');
  return isTyping && isTooSmall
    ? { item, answer: undefined, failure: undefined }
    : { item, answer, failure };
}
