import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { IncidentList } from '../../components/incidents/IncidentList';
import { ParkSwitcher } from '../../components/parks/ParkSwitcher';
import { useOverline } from '../../hooks/useOverline';
import { useSelectedPark } from '../../hooks/useSelectedPark';

export function IncidentsScreen() {
  const { t } = useTranslation();
  const overline = useOverline();
  const park = useSelectedPark();
  return (
    <Screen
      header={
        <TabHeader title={t('incidents.title')} overline={overline} accessory={<ParkSwitcher />} />
      }
    >
      <IncidentList parkId={park?.id} />
    </Screen>
  );
}
