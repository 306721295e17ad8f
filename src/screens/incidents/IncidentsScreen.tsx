import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { IncidentList } from '../../components/incidents/IncidentList';
import { ParkTabHeader } from '../../components/parks/ParkTabHeader';
import { useSelectedPark } from '../../hooks/useSelectedPark';

export function IncidentsScreen() {
  const { t } = useTranslation();
  const park = useSelectedPark();
  return (
    <Screen header={<ParkTabHeader title={t('incidents.title')} />}>
      <IncidentList parkId={park?.id} />
    </Screen>
  );
}
