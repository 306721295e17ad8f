import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { GroupedList } from '../../components/common/GroupedList';
import { IconTile } from '../../components/common/IconTile';
import { ListControls } from '../../components/common/ListControls';
import { ListRow } from '../../components/common/ListRow';
import { NoResults } from '../../components/common/NoResults';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { StaleDataNote } from '../../components/common/StaleDataNote';
import { DeletedParkIncidentsLink } from '../../components/parks/DeletedParkIncidentsLink';
import { formatModuleCount } from '../../components/parks/formatModuleCount';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';

const MIN_SEARCHABLE_PARK_COUNT = 8;

export function ParksScreen({ navigation }: ScreenProps<'Parks'>) {
  const { t } = useTranslation();
  const { organisation, parks, isAdmin } = useMembership();
  const meQuery = useApiQuery(api.endpoints.getMe, undefined);
  const [searchText, setSearchText] = useState('');
  const items = parks.filter(park =>
    matchesSearch(joinDetails(park.name, park.postcode), searchText),
  );

  const emptyState = (
    <EmptyState
      illustration="parks"
      title={t(isAdmin ? 'parks.empty.adminTitle' : 'parks.empty.title')}
      message={t(isAdmin ? 'parks.empty.adminMessage' : 'parks.empty.message')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('parks.title')} subtitle={organisation.name} />}>
      {(parks.length >= MIN_SEARCHABLE_PARK_COUNT || searchText !== '') && (
        <ListControls>
          <SearchField label={t('parks.search')} value={searchText} onChangeText={setSearchText} />
        </ListControls>
      )}
      <StaleDataNote query={meQuery} />
      <GroupedList
        query={meQuery}
        sections={[{ key: 'parks', items }]}
        renderItem={park => (
          <ListRow
            title={park.name}
            subtitle={joinDetails(park.postcode, formatModuleCount(park))}
            leading={<IconTile icon="pine-tree" tone="success" />}
            onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
          />
        )}
        empty={parks.length > 0 ? <NoResults onClear={() => setSearchText('')} /> : emptyState}
        footer={isAdmin && <DeletedParkIncidentsLink />}
        hasFloatingButton={isAdmin}
      />
      {isAdmin && (
        <FloatingButton
          icon="plus"
          label={t('parks.add.action')}
          onPress={() => navigation.navigate('ParkEdit')}
        />
      )}
    </Screen>
  );
}
