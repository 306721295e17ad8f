import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../common/Chip';
import { IconButton } from '../../common/IconButton';
import { ListControls } from '../../common/ListControls';
import { SearchField } from '../../common/SearchField';
import { TextLink } from '../../common/TextLink';

export interface TodayFilter {
  isMineOnly?: boolean;
  /** Undefined while the search field is closed. */
  searchText?: string;
}

export interface TodayFilterProps {
  filter: TodayFilter;
  onFilterChange(filter: TodayFilter): void;
}

/** A search covers everyone's tasks, so its field replaces the chips. */
export function TodayControls({ filter, onFilterChange }: TodayFilterProps) {
  const { t } = useTranslation();
  const { isMineOnly = false, searchText } = filter;
  const clearFilter = () => onFilterChange({});
  return (
    <ListControls>
      {searchText === undefined ? (
        <View className="-my-1.5 -mr-3 flex-row items-center">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <Chip
              label={t('tasks.today.everyone')}
              isSelected={!isMineOnly}
              onPress={clearFilter}
            />
            <Chip
              label={t('tasks.today.mine')}
              isSelected={isMineOnly}
              onPress={() => onFilterChange({ isMineOnly: true })}
            />
          </View>
          <IconButton
            icon="magnify"
            label={t('common.actions.search')}
            onPress={() => onFilterChange({ searchText: '' })}
          />
        </View>
      ) : (
        <View className="-my-1.5 flex-row items-center gap-3">
          <View className="flex-1">
            <SearchField
              autoFocus
              label={t('tasks.search')}
              value={searchText}
              onChangeText={text => onFilterChange({ searchText: text })}
            />
          </View>
          <TextLink label={t('common.actions.cancel')} onPress={clearFilter} />
        </View>
      )}
    </ListControls>
  );
}
