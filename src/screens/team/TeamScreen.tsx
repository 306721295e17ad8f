import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type ListMembersApiResponse } from '../../api/generatedApi';
import { Chip } from '../../components/common/Chip';
import { ChipBar } from '../../components/common/ChipBar';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { GroupedList } from '../../components/common/GroupedList';
import { ListControls } from '../../components/common/ListControls';
import { NoResults } from '../../components/common/NoResults';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { MemberRow } from '../../components/team/MemberRow';
import { getMemberSearchText } from '../../components/team/memberText';
import { ROLES } from '../../components/team/roles';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFilteredList } from '../../hooks/useFilteredList';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { matchesSearch } from '../../utils/search';

const FILTERS = ['all', ...ROLES, 'removed'] as const;
const STATUSES = ['invited', 'active', 'removed'] as const;

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const { organisation, isAdmin, parks } = useMembership();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const selectedRole = ROLES.find(role => role === filter);
  const query = useFilteredList(api.endpoints.listMembers, {
    scope: { status: filter === 'removed' ? filter : undefined },
    filters: { role: selectedRole, search },
    filterPage(page) {
      if (!selectedRole && !searchText.trim()) {
        return page;
      }
      const items = page.items
        .filter(member => !selectedRole || member.role === selectedRole)
        .filter(member => matchesSearch(getMemberSearchText(member, parks), searchText));
      const activeCount = items.filter(member => member.status === 'active').length;
      return { ...page, items, activeCount };
    },
  });

  function clearFilters() {
    setSearchText('');
    setFilter('all');
  }

  function buildSections(page: ListMembersApiResponse) {
    return STATUSES.map(status => {
      const items = page.items.filter(member => member.status === status);
      const title = t(`team.sections.${status}`, { count: page.activeCount });
      return { key: status, heading: { title }, items };
    });
  }

  function renderEmptyState(key: 'alone' | 'empty' | 'noneRemoved') {
    return (
      <EmptyState
        illustration="team"
        title={t(`team.${key}.title`)}
        message={t(`team.${key}.message`)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('team.title')} subtitle={organisation.name} />}>
      <ListControls>
        <SearchField label={t('team.search')} value={searchText} onChangeText={setSearchText} />
        <ChipBar>
          {FILTERS.filter(value => isAdmin || value !== 'removed').map(value => (
            <Chip
              key={value}
              label={t(`team.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipBar>
      </ListControls>
      <QueryView query={query}>
        {page => (
          <GroupedList
            query={query}
            sections={buildSections(page)}
            renderItem={member => <MemberRow member={member} />}
            footer={
              isAdmin &&
              page.items.length === 1 &&
              filter === 'all' &&
              !searchText &&
              renderEmptyState('alone')
            }
            empty={
              selectedRole || searchText ? (
                <NoResults controls="searchAndFilter" onClear={clearFilters} />
              ) : (
                renderEmptyState(filter === 'removed' ? 'noneRemoved' : 'empty')
              )
            }
            hasFloatingButton={isAdmin}
          />
        )}
      </QueryView>
      {isAdmin && (
        <FloatingButton
          icon="account-plus-outline"
          label={t('team.invite.action')}
          onPress={() => navigation.navigate('MemberInvite')}
        />
      )}
    </Screen>
  );
}
