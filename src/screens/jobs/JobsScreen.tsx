import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { JobList } from '../../components/jobs/JobList';
import { ParkTabHeader } from '../../components/parks/ParkTabHeader';
import { useSelectedPark } from '../../hooks/useSelectedPark';

export function JobsScreen() {
  const { t } = useTranslation();
  const park = useSelectedPark();
  return (
    <Screen header={<ParkTabHeader title={t('jobs.title')} />}>
      <JobList parkId={park?.id} />
    </Screen>
  );
}
