import { useState } from 'react';
import { hasActiveFilter } from '../utils/filters';
import { useDebouncedValue } from './useDebouncedValue';

/** The state of a list's chips and search field. `filters.search` is debounced. */
export function useListFilters<Filters extends { search?: string }>(
  initialFilters: Partial<Filters> = {},
) {
  const [chipFilters, setChipFilters] = useState(initialFilters);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const filters = { ...chipFilters, search };
  return {
    filters,
    isFiltered: hasActiveFilter(filters),
    searchText,
    setSearchText,
    changeFilters: (changes: Partial<Filters>) => setChipFilters({ ...chipFilters, ...changes }),
    clearFilters() {
      setChipFilters({});
      setSearchText('');
    },
  };
}
