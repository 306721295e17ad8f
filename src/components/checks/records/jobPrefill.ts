import { t } from '../../../i18n';
import {
  type AnsweredItem,
  evaluateAnswers,
  formatAnswer,
  formatRange,
} from '../../../utils/answers';
import { NO_BREAK_SPACE } from '../../../utils/text';
import { formatParkTime, formatTime } from '../../../utils/time';
import type { JobPrefill } from '../../jobs/jobForm';
import type { LocalRecordDetail } from './localRecords';

/** "Indoor pool: pH too high" for one failed reading, otherwise the name of the check. */
function getJobTitle({ title, assetName }: LocalRecordDetail, failures: AnsweredItem[]): string {
  const { item, failure } = failures[0] ?? {};
  if (item && failures.length === 1 && (failure === 'tooHigh' || failure === 'tooLow')) {
    return t(`checks.job.title.${failure}`, { subject: assetName ?? title, label: item.label });
  }
  return assetName
    ? t('checks.job.title.assetCheck', { assetName, title })
    : t('checks.job.title.check', { title });
}

function describeFailure(failure: AnsweredItem): string {
  const { label } = failure.item;
  const range = formatRange(failure.item);
  const answer = formatAnswer(failure);
  const note = failure.answer?.actionNote;
  const finding = range
    ? t('checks.job.reading', { label, answer, range })
    : t('checks.job.choice', { label, answer });
  return note ? `${finding} ${t('checks.answers.actionTaken', { note })}` : finding;
}

/** Fills in a maintenance job from the failed answers of `record`. */
export function buildJobPrefill(record: LocalRecordDetail): JobPrefill {
  const { parkId, moduleKey, assetId, title, completedAt, outboxItem } = record;
  const failures = evaluateAnswers(record.items, record.answers).filter(({ failure }) => failure);
  const introduction = t('checks.job.introduction', {
    title,
    date: formatParkTime(completedAt, 'd MMMM'),
    time: formatTime(completedAt),
  });
  const description = [introduction, ...failures.map(describeFailure)].join(
    failures.length > 1 ? '\n' : ' ',
  );
  return {
    parkId,
    moduleKey,
    assetId,
    title: getJobTitle(record, failures),
    // No-break spaces are for display only, and `description` is stored.
    description: description.replaceAll(NO_BREAK_SPACE, ' '),
    ...(outboxItem ? { sourceRecordClientId: record.clientId } : { sourceRecordId: record.id }),
  };
}
