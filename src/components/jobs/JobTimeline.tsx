import { useTranslation } from 'react-i18next';
import type { MaintenanceJob } from '../../api/generatedApi';
import { SectionHeading } from '../common/SectionHeading';
import { Timeline, type TimelineEntry } from '../common/Timeline';

export function JobTimeline({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const entries: TimelineEntry[] = [
    {
      title: t('jobs.detail.raised'),
      icon: 'flag-outline',
      tone: 'warning',
      actorName: job.createdByName,
      createdAt: job.createdAt,
    },
  ];
  if (job.completedAt) {
    entries.push({
      title: t('jobs.detail.finished'),
      icon: 'check',
      tone: 'success',
      actorName: job.completedByName,
      createdAt: job.completedAt,
    });
  }
  return (
    <>
      <SectionHeading title={t('jobs.detail.timeline')} />
      <Timeline entries={entries} />
    </>
  );
}
