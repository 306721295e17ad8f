import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type StarterSummary } from '../../api/generatedApi';
import { Card } from '../../components/common/Card';
import { ChipBar } from '../../components/common/ChipBar';
import { GroupedList } from '../../components/common/GroupedList';
import { IconTile } from '../../components/common/IconTile';
import { ListControls } from '../../components/common/ListControls';
import { ListRow } from '../../components/common/ListRow';
import { MenuChip } from '../../components/common/MenuChip';
import { NoResults } from '../../components/common/NoResults';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { StarterRow } from '../../components/library/StarterRow';
import { toModuleOption } from '../../components/modules/moduleOptions';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { MODULE_KEYS } from '../../utils/modules';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';

export function StarterLibraryScreen({ navigation, route }: ScreenProps<'StarterLibrary'>) {
  const { parkId } = route.params;
  const { t } = useTranslation();
  const park = usePark(parkId);
  const [moduleFilter, setModuleFilter] = useState(route.params.moduleKey);
  const [searchText, setSearchText] = useState('');
  const query = useApiQuery(api.endpoints.listStarterSummaries, undefined);
  const addedKeys = useApiQuery(api.endpoints.listStarterKeys, { id: parkId }).data?.starterKeys;
  const moduleOptions = MODULE_KEYS.filter(key => park?.enabledModules.includes(key)).map(key =>
    toModuleOption(key, 32),
  );

  function getSections(starters: StarterSummary[]) {
    return moduleOptions
      .filter(({ value }) => moduleFilter === undefined || value === moduleFilter)
      .map(({ value, label, leading }) => ({
        key: value,
        heading: { title: label, leading },
        items: starters
          .filter(starter => starter.moduleKey === value)
          .filter(starter =>
            matchesSearch(joinDetails(starter.title, starter.summary, label), searchText),
          )
          .map(starter => ({ ...starter, id: starter.key })),
      }));
  }

  function clearFilters() {
    setModuleFilter(undefined);
    setSearchText('');
  }

  const setupLink = (
    <Card>
      <ListRow
        title={t('library.setup.title')}
        subtitle={t('library.setup.linkDescription')}
        leading={<IconTile icon="auto-fix" tone="primary" />}
        onPress={() => navigation.navigate('ParkSetup', { parkId })}
      />
    </Card>
  );

  return (
    <Screen header={<ScreenHeader title={t('library.title')} subtitle={park?.name} />}>
      <ListControls>
        <SearchField label={t('library.search')} value={searchText} onChangeText={setSearchText} />
        <ChipBar>
          <MenuChip
            label={t('common.module')}
            anyLabel={t('library.allModules')}
            options={moduleOptions}
            value={moduleFilter}
            onChange={setModuleFilter}
          />
        </ChipBar>
      </ListControls>
      <QueryView query={query}>
        {({ items }) => (
          <GroupedList
            key={moduleFilter}
            query={query}
            sections={getSections(items)}
            header={searchText === '' && setupLink}
            renderItem={starter => (
              <StarterRow
                parkId={parkId}
                starter={starter}
                isAdded={addedKeys?.includes(starter.key)}
              />
            )}
            empty={<NoResults controls="searchAndFilter" onClear={clearFilters} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
