import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { useNow } from '../../hooks/useNow';
import {
  describeSchedule,
  findFirstDueAt,
  isDueAtEndOfDay,
  type Schedule,
} from '../../utils/schedule';
import { formatRelativeDateTime } from '../../utils/time';
import { Notice } from '../common/Notice';

interface ScheduleSummaryProps {
  schedule: Schedule;
  assetIds: string[];
  assets: Asset[];
  /** Set when the first day already has its tasks, so that the summary does not predict them. */
  hasStarted?: boolean;
}

/** Says in plain words which tasks a schedule will create. */
export function ScheduleSummary({ schedule, assetIds, assets, hasStarted }: ScheduleSummaryProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { recurrence, startsOn, dueTimes } = schedule;

  function describeAssets() {
    const count = assets.filter(asset => asset.active && assetIds.includes(asset.id)).length;
    if (count > 0) {
      return t('templates.summary.perAsset', { count });
    }
    return t(assetIds.length === 0 ? 'templates.summary.wholePark' : 'templates.summary.noAssets');
  }

  function describeFirstTask() {
    if (isDueAtEndOfDay(startsOn, dueTimes, now)) {
      return t('templates.summary.endOfDay', { count: dueTimes.length });
    }
    const dueAt = findFirstDueAt(startsOn, dueTimes, now);
    return dueAt && t('templates.summary.firstDue', { time: formatRelativeDateTime(dueAt, now) });
  }

  return (
    <Notice
      icon="calendar-sync-outline"
      title={describeSchedule(schedule)}
      message={
        recurrence === 'on_demand'
          ? t('templates.summary.onDemand')
          : [describeAssets(), !hasStarted && describeFirstTask()].filter(Boolean).join(' ')
      }
    />
  );
}
