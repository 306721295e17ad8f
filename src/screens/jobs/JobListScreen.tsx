import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { JobList } from '../../components/jobs/JobList';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function JobListScreen({ route }: ScreenProps<'JobList'>) {
  const { t } = useTranslation();
  const { parkId, assetId, assetName } = route.params;
  const subtitle = joinDetails(assetName, usePark(parkId)?.name ?? t('common.allParks'));
  return (
    <Screen header={<ScreenHeader title={t('jobs.linked.title')} subtitle={subtitle} />}>
      <JobList parkId={parkId} assetId={assetId} />
    </Screen>
  );
}
