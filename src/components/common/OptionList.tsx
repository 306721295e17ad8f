import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import { NoResults } from './NoResults';
import { Notice } from './Notice';
import { type Option, OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface OptionListProps<Value> {
  options: Option<Value>[];
  role: 'radio' | 'checkbox';
  selectedValues: Value[];
  onPress(value: Value): void;
  /** The source of `options`, if the server pages and searches them. */
  query?: PagedQueryResult<unknown>;
  onSearch?(searchText: string): void;
}

/** The body of a selection sheet. A long list gains a search field. */
export function OptionList<Value>({
  options,
  role,
  selectedValues,
  onPress,
  query,
  onSearch,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT || searchText !== '';

  function changeSearchText(text: string) {
    setSearchText(text);
    onSearch?.(text);
  }

  return (
    // A fixed height stops the sheet from moving as the results change.
    <View className={isSearchable ? 'h-[560px] shrink' : 'shrink'}>
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchField
            label={t('common.actions.search')}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </View>
      )}
      <FlatList
        // A new key scrolls to the first match.
        key={searchText}
        data={options.filter(option =>
          matchesSearch(joinDetails(option.label, option.description), searchText),
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={role}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => onPress(item.value)}
          />
        )}
        ListEmptyComponent={query?.isFetching || query?.isTruncated ? null : <NoResults />}
        ListFooterComponent={
          <View className="px-4 pb-3">
            {query?.isTruncated && (
              <Notice icon="cloud-off-outline" message={t('common.offline.truncatedList')} />
            )}
          </View>
        }
        onEndReached={query?.fetchNextPage}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
