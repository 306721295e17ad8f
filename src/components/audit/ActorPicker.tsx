import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, type AuditActor } from '../../api/generatedApi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFilteredList } from '../../hooks/useFilteredList';
import { matchesSearch } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { GroupedList } from '../common/GroupedList';
import { IconTile } from '../common/IconTile';
import { NoResults } from '../common/NoResults';
import { OptionRow } from '../common/OptionRow';
import { QueryView } from '../common/QueryView';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';

interface ActorPickerProps {
  selectedId: string | undefined;
  onSelect(actor: AuditActor | undefined): void;
}

/** The body of a sheet that chooses one of the people in the audit log, or anyone. */
export function ActorPicker({ selectedId, onSelect }: ActorPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useFilteredList(api.endpoints.listAuditActors, {
    scope: {},
    filters: { search: useDebouncedValue(searchText.trim()) || undefined },
    filterPage: page => ({
      ...page,
      items: page.items.filter(actor => matchesSearch(actor.displayName, searchText)),
    }),
  });

  const anyPersonRow = (
    <RowGroup>
      <OptionRow
        role="radio"
        option={{
          label: t('audit.filters.anyPerson'),
          leading: <IconTile icon="account-group-outline" />,
        }}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
    </RowGroup>
  );

  function renderActor(actor: AuditActor) {
    return (
      <OptionRow
        role="radio"
        option={{
          label: actor.displayName,
          description: actor.isRemoved ? t('audit.filters.removedPerson') : undefined,
          leading: <Avatar name={actor.displayName} size={44} />,
        }}
        isSelected={actor.id === selectedId}
        onPress={() => onSelect(actor)}
      />
    );
  }

  return (
    <View className="h-[560px] shrink">
      <View className="px-4">
        <SearchField
          label={t('common.actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryView query={query}>
        {({ items }) => (
          <GroupedList
            query={query}
            header={!searchText && anyPersonRow}
            sections={[{ key: 'actors', items }]}
            renderItem={renderActor}
            empty={query.isFetching ? null : <NoResults />}
          />
        )}
      </QueryView>
    </View>
  );
}
