import { api } from '../../api/generatedApi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFilteredList } from '../../hooks/useFilteredList';
import { matchesSearch } from '../../utils/search';
import { GroupedList } from '../common/GroupedList';
import { NoResults } from '../common/NoResults';
import { QueryView } from '../common/QueryView';
import type { SearchState } from '../common/SearchableScreen';
import { TraineeRow } from './TraineeRow';

export function TraineeList({ parkId, search }: { parkId?: string; search: SearchState }) {
  const query = useFilteredList(api.endpoints.listTrainees, {
    scope: { parkId },
    filters: { search: useDebouncedValue(search.text.trim()) || undefined },
    filterPage: page => ({
      ...page,
      items: page.items.filter(trainee => matchesSearch(trainee.displayName, search.text)),
    }),
  });
  return (
    <QueryView query={query}>
      {({ items }) => (
        <GroupedList
          query={query}
          sections={[{ key: 'trainees', items }]}
          renderItem={trainee => <TraineeRow trainee={trainee} />}
          empty={<NoResults onClear={search.clear} />}
        />
      )}
    </QueryView>
  );
}
