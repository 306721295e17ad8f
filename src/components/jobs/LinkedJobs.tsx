import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { JobRow } from './JobRow';
import type { JobFilters } from './localJob';
import { useJobs } from './useJobs';

const PREVIEW_ROW_COUNT = 3;

interface LinkedJobsProps {
  parkId: string;
  filter: JobFilters & { sourceRecordClientId?: string };
  onRaise?(): void;
  /** If set, only the first few jobs are shown, above a button that calls this. */
  onSeeAll?(): void;
}

/** The section of a detail screen that lists the jobs of its asset, check record or incident. */
export function LinkedJobs({ parkId, filter, onRaise, onSeeAll }: LinkedJobsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { sourceRecordClientId, ...filters } = filter;
  const { query, unlistedJobs } = useJobs({ ...filters, parkId }, sourceRecordClientId);
  const jobs = [...unlistedJobs, ...(query.data?.items ?? [])];
  const shownJobs = onSeeAll ? jobs.slice(0, PREVIEW_ROW_COUNT) : jobs;

  return (
    <>
      <SectionHeading
        title={t('jobs.linked.title')}
        action={onRaise && { label: t('jobs.linked.raise'), onPress: onRaise }}
      />
      {jobs.length === 0 ? (
        <SectionPlaceholder
          query={query}
          icon="wrench-outline"
          emptyMessage={t('jobs.linked.none')}
          offlineMessage={t('jobs.linked.notSaved')}
          errorMessage={t('jobs.linked.unavailable')}
        />
      ) : (
        <RowGroup>
          {shownJobs.map(job => (
            <JobRow key={job.id} job={job} now={now} />
          ))}
          {onSeeAll && shownJobs.length < jobs.length && (
            <Button variant="text" label={t('jobs.linked.seeAll')} onPress={onSeeAll} />
          )}
        </RowGroup>
      )}
    </>
  );
}
