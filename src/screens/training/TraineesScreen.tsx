import { useTranslation } from 'react-i18next';
import { SearchableScreen } from '../../components/common/SearchableScreen';
import { TraineeList } from '../../components/training/TraineeList';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function TraineesScreen({ route }: ScreenProps<'Trainees'>) {
  const { t } = useTranslation();
  const { parkId } = route.params;
  const park = usePark(parkId);
  return (
    <SearchableScreen
      title={t('training.people.title')}
      subtitle={park?.name ?? t('common.allParks')}
      searchLabel={t('training.people.search')}
    >
      {search => <TraineeList parkId={parkId} search={search} />}
    </SearchableScreen>
  );
}
