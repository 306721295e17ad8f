import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../sync/SyncBadge';
import type { LocalJob } from './localJob';

const STATUS_STYLES = {
  open: { icon: 'record-circle-outline', tone: 'warning' },
  in_progress: { icon: 'progress-wrench', tone: 'primary' },
  done: { icon: 'check', tone: 'success' },
} as const;

export function JobStatusBadge({ job }: { job: LocalJob }) {
  const { t } = useTranslation();
  return job.outboxItem ? (
    <SyncBadge item={job.outboxItem} />
  ) : (
    <Badge label={t(`jobs.statuses.${job.status}`)} {...STATUS_STYLES[job.status]} />
  );
}
