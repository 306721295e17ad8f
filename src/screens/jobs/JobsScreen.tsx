import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { JobList } from '../../components/jobs/JobList';
import { ParkSwitcher } from '../../components/parks/ParkSwitcher';
import { useOverline } from '../../hooks/useOverline';
import { useSelectedPark } from '../../hooks/useSelectedPark';

export function JobsScreen() {
  const { t } = useTranslation();
  const overline = useOverline();
  const park = useSelectedPark();
  return (
    <Screen
      header={
        <TabHeader title={t('jobs.title')} overline={overline} accessory={<ParkSwitcher />} />
      }
    >
      <JobList parkId={park?.id} />
    </Screen>
  );
}
