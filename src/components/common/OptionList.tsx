import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { joinDetails, matchesSearch } from '../../utils/text';
import { NoResults } from './NoResults';
import { type Option, OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface OptionListProps<Value> {
  options: Option<Value>[];
  role: 'radio' | 'checkbox';
  selectedValues: Value[];
  onPress(value: Value): void;
}

/** The body of a selection sheet. A long list gains a search field. */
export function OptionList<Value>({
  options,
  role,
  selectedValues,
  onPress,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return (
    // A fixed height stops the sheet from moving as the results change.
    <View className={isSearchable ? 'h-[560px] shrink' : 'shrink'}>
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchField
            label={t('common.actions.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlatList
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
        ListEmptyComponent={<NoResults />}
        ListFooterComponent={<View className="h-3" />}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
