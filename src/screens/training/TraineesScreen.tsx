import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { GroupedList } from '../../components/common/GroupedList';
import { NoResults } from '../../components/common/NoResults';
import { QueryView } from '../../components/common/QueryView';
import { SearchableScreen } from '../../components/common/SearchableScreen';
import { TraineeRow } from '../../components/training/TraineeRow';
import { compareByUrgency } from '../../components/training/trainees';
import { useAllPages } from '../../hooks/useAllPages';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { matchesSearch } from '../../utils/text';

export function TraineesScreen({ route }: ScreenProps<'Trainees'>) {
  const { t } = useTranslation();
  const { parkId } = route.params;
  const park = usePark(parkId);
  const query = useAllPages(api.endpoints.listTrainees, { parkId });
  return (
    <SearchableScreen
      title={t('training.people.title')}
      subtitle={park?.name ?? t('common.allParks')}
      searchLabel={t('training.people.search')}
    >
      {search => (
        <QueryView query={query}>
          {({ items }) => (
            <GroupedList
              query={query}
              sections={[
                {
                  key: 'trainees',
                  items: items
                    .filter(trainee => matchesSearch(trainee.displayName, search.text))
                    .sort(compareByUrgency),
                },
              ]}
              renderItem={trainee => <TraineeRow trainee={trainee} />}
              empty={<NoResults onClear={search.clear} />}
            />
          )}
        </QueryView>
      )}
    </SearchableScreen>
  );
}
