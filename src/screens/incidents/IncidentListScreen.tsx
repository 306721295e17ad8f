import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { IncidentList } from '../../components/incidents/IncidentList';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function IncidentListScreen({ route }: ScreenProps<'IncidentList'>) {
  const { t } = useTranslation();
  const { parkId, isOpenOnly, isParkDeleted } = route.params;
  const subtitle =
    usePark(parkId)?.name ?? t(isParkDeleted ? 'incidents.deletedParks' : 'common.allParks');
  return (
    <Screen header={<ScreenHeader title={t('incidents.title')} subtitle={subtitle} />}>
      <IncidentList
        parkId={parkId}
        initialFilters={{ isOpen: isOpenOnly || undefined, isParkDeleted }}
      />
    </Screen>
  );
}
