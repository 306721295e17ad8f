import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { SearchableScreen } from '../../components/common/SearchableScreen';
import { TrainingList } from '../../components/training/TrainingList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership, usePark } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import type { ScreenProps } from '../../navigation/types';

export function TrainingScreen({ route }: ScreenProps<'Training'>) {
  const { t } = useTranslation();
  const { member, isManager } = useMembership();
  const routePark = usePark(route.params?.parkId);
  const selectedPark = useSelectedPark();
  const memberId = isManager ? route.params?.memberId : member.id;
  const parkId = memberId ? undefined : (routePark ?? selectedPark)?.id;
  const holderPage = useApiQuery(
    api.endpoints.listTrainees,
    memberId ? { memberId } : skipToken,
  ).data;
  const holderName = holderPage?.items[0]?.displayName ?? route.params?.memberName ?? '';
  return (
    <SearchableScreen
      title={t(memberId === member.id ? 'training.ownTitle' : 'training.title')}
      subtitle={memberId ? holderName : routePark?.name}
      searchLabel={t('training.search')}
    >
      {search => <TrainingList scope={{ parkId, memberId }} search={search} />}
    </SearchableScreen>
  );
}
