import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { ThreadLayout } from '../../components/comments/ThreadLayout';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { JobCard } from '../../components/jobs/JobCard';
import { JobDetails } from '../../components/jobs/JobDetails';
import { JobMenu } from '../../components/jobs/JobMenu';
import { JobStatusActions } from '../../components/jobs/JobStatusActions';
import { JobTimeline } from '../../components/jobs/JobTimeline';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.endpoints.getMaintenanceJob, { id: route.params.jobId });
  const park = usePark(query.data?.parkId);
  const menu = query.data && <JobMenu job={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('jobs.job')} subtitle={park?.name} actions={menu} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {job => (
          <ThreadLayout
            key={job.id}
            parentType="job"
            parentId={job.id}
            parkId={job.parkId}
            onRefresh={query.refetch}
          >
            <JobCard job={job}>
              <JobStatusActions job={job} />
            </JobCard>
            <JobDetails job={job} />
            <JobTimeline job={job} />
          </ThreadLayout>
        )}
      </QueryView>
    </Screen>
  );
}
