import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentRecordScreen } from '../../components/common/UnsentRecordScreen';
import { JobCard } from '../../components/jobs/JobCard';
import { toLocalJob } from '../../components/jobs/localJob';
import { useMembership } from '../../hooks/useMembership';
import { useOutboxItem } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/types';

export function UnsentJobScreen({ route, navigation }: ScreenProps<'UnsentJob'>) {
  const { t } = useTranslation();
  const { member } = useMembership();
  const isFocused = useIsFocused();
  const item = useOutboxItem('job', route.params.clientId);
  const jobId = item?.result?.id;

  useEffect(() => {
    if (jobId && isFocused) {
      navigation.replace('JobDetail', { jobId });
    }
  }, [navigation, jobId, isFocused]);

  return (
    <UnsentRecordScreen title={t('jobs.job')} item={item}>
      {item && <JobCard job={toLocalJob(item, member)} />}
    </UnsentRecordScreen>
  );
}
