import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePark } from '../../hooks/useMembership';
import { joinDetails } from '../../utils/text';
import { formatDistanceFromNow, formatRelativeDay } from '../../utils/time';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { JobStatusBadge } from './JobStatusBadge';
import { isJobOverdue, type LocalJob } from './localJob';

interface JobRowProps {
  job: LocalJob;
  now: Date;
  showsPark?: boolean;
}

export function JobRow({ job, now, showsPark = false }: JobRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const park = usePark(job.parkId);
  const { dueAt, completedAt, outboxItem } = job;
  const assigneeName = job.assigneeId ? job.assigneeName : t('team.assignee.unassigned');
  const isOverdue = isJobOverdue(job, now);
  const hasStatusBadge = outboxItem !== undefined || job.status !== 'open';
  const dueLabel =
    dueAt && !completedAt
      ? t(isOverdue ? 'jobs.overdueBy' : 'jobs.dueIn', {
          duration: formatDistanceFromNow(dueAt, now),
        })
      : undefined;

  function openJob() {
    if (outboxItem) {
      navigation.navigate('UnsentJob', { clientId: job.clientId });
    } else {
      navigation.navigate('JobDetail', { jobId: job.id });
    }
  }

  return (
    <ListRow
      leading={<ModuleIllustration moduleKey={job.moduleKey} size={44} />}
      title={job.title}
      subtitle={joinDetails(
        job.completedByName ?? assigneeName,
        completedAt && formatRelativeDay(completedAt, now),
        showsPark && park?.name,
      )}
      footer={
        (hasStatusBadge || dueLabel !== undefined) && (
          <View className="flex-row flex-wrap gap-1.5">
            {hasStatusBadge && <JobStatusBadge job={job} />}
            {dueLabel !== undefined && (
              <Badge
                icon="clock-outline"
                tone={isOverdue ? 'danger' : 'neutral'}
                label={dueLabel}
              />
            )}
          </View>
        )
      }
      onPress={openJob}
    />
  );
}
