import { useTranslation } from 'react-i18next';
import type { Asset, CheckTemplate } from '../../api/generatedApi';
import { useNow } from '../../hooks/useNow';
import {
  describeSchedule,
  findFirstDueAt,
  findNextTaskDate,
  isDueAtEndOfDay,
  type Schedule,
} from '../../utils/schedule';
import { formatRelativeDateTime } from '../../utils/time';
import { Notice } from '../common/Notice';

interface ScheduleSummaryProps {
  schedule: Schedule;
  assetIds: string[];
  assets: Asset[];
  editedTemplate?: CheckTemplate;
}

/** Says in plain words which tasks a schedule will create. */
export function ScheduleSummary({
  schedule,
  assetIds,
  assets,
  editedTemplate,
}: ScheduleSummaryProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { recurrence, dueTimes } = schedule;
  const nextDate = findNextTaskDate(schedule, editedTemplate);

  function describeAssets() {
    const count = assets.filter(asset => asset.active && assetIds.includes(asset.id)).length;
    if (count > 0) {
      return t('templates.summary.perAsset', { count });
    }
    return t(assetIds.length === 0 ? 'templates.summary.wholePark' : 'templates.summary.noAssets');
  }

  function describeNextTask(date: string) {
    if (isDueAtEndOfDay(date, dueTimes, now)) {
      return t('templates.summary.endOfDay', { count: dueTimes.length });
    }
    const dueAt = findFirstDueAt(date, dueTimes, now);
    return dueAt && t('templates.summary.nextDue', { time: formatRelativeDateTime(dueAt, now) });
  }

  return (
    <Notice
      icon="calendar-sync-outline"
      title={describeSchedule(schedule)}
      message={
        recurrence === 'on_demand'
          ? t('templates.summary.onDemand')
          : [describeAssets(), nextDate && describeNextTask(nextDate)].filter(Boolean).join(' ')
      }
    />
  );
}
