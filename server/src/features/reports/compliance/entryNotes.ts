import type { Cell } from '../../../pdf/table.js';
import { formatDateAtTime } from '../../../utils/time.js';
import type { CheckItem } from '../../checkTemplates/schemas.js';
import { formatQuantity, matchAnswers } from '../formatting.js';
import { describeJobOutcome } from '../jobOutcomes.js';
import type { Entry } from './entryQueries.js';
import { describeAnswer } from './itemText.js';

/** Returns each failed answer with the action taken, then the outcome of each job. */
export function listFailureNotes(entry: Entry, items: CheckItem[]): Cell[] {
  const failedAnswers = entry.answers.filter(answer => answer.failed);
  const answerNotes = matchAnswers(items, failedAnswers).flatMap<Cell>(({ item, answer }) => [
    { text: describeAnswer(item, answer), tone: 'danger', isBold: true },
    answer.actionNote ? `Action taken: ${answer.actionNote}` : 'No action recorded.',
  ]);
  const jobNotes =
    entry.jobs?.map(describeJobOutcome) ?? (entry.hasFailed ? ['No job raised.'] : []);
  return [...answerNotes, ...jobNotes];
}

/** Returns the answers that did not fail and that the row's cells do not fully show. */
function listAnswerNotes(entry: Entry, items: CheckItem[], columnItems: CheckItem[]): string[] {
  return matchAnswers(items, entry.answers)
    .filter(({ item, answer }) => {
      const isShown =
        item.kind === 'bool'
          ? !answer.notApplicable
          : item.kind === 'photo' || columnItems.includes(item);
      return !answer.failed && (!isShown || answer.actionNote);
    })
    .map(({ item, answer }) =>
      [describeAnswer(item, answer), answer.actionNote].filter(Boolean).join('. '),
    );
}

function listHistoryNotes(entry: Entry) {
  const { outcome, dayLabel, actionDayLabel, actionTime, note, photoCount, delayedReceiptAt } =
    entry;
  if (outcome === 'skipped') {
    return [`Skipped on ${actionDayLabel} at ${actionTime}. Reason: ${note}`];
  }
  return [
    outcome === 'outside_range' && `Due on ${entry.dueDayLabel}, so not in this period’s score`,
    actionDayLabel && actionDayLabel !== dayLabel && `Signed off on ${actionDayLabel}`,
    delayedReceiptAt && `Received from the phone on ${formatDateAtTime(delayedReceiptAt)}`,
    photoCount && `${formatQuantity(photoCount, 'photo')} on file`,
    note && `Note: ${note}`,
  ];
}

/** Returns the paragraphs under an entry's row. `columnItems` have a cell of their own. */
export function listEntryNotes(entry: Entry, items: CheckItem[], columnItems: CheckItem[]): Cell[] {
  const notes = listFailureNotes(entry, items);
  const details = [
    ...listAnswerNotes(entry, items, columnItems),
    ...listHistoryNotes(entry),
  ].filter(Boolean);
  if (details.length > 0) {
    notes.push({ text: details.join(' · '), tone: 'neutral' });
  }
  if (entry.deletedAt) {
    const text = `Record deleted by ${entry.deletedByName} on ${formatDateAtTime(entry.deletedAt)}.`;
    notes.push({ text, tone: 'warning', isBold: true });
  }
  return notes;
}
