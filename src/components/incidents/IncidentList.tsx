import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { useListFilters } from '../../hooks/useListFilters';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useUnlistedItems } from '../../hooks/useOutbox';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { groupBy } from '../../utils/collections';
import { formatParkTime } from '../../utils/time';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../common/GroupedList';
import { IconRowSkeleton } from '../common/IconRowSkeleton';
import { ListControls } from '../common/ListControls';
import { NoResults } from '../common/NoResults';
import { SearchField } from '../common/SearchField';
import { MergedListView } from '../common/MergedListView';
import { IncidentFilterBar } from './IncidentFilterBar';
import { type IncidentFilters, matchesIncidentFilters } from './incidentFilters';
import { IncidentRow } from './IncidentRow';
import { type LocalIncident, toLocalIncident } from './localIncident';
import { ReportButton } from './ReportButton';

function groupByMonth(incidents: LocalIncident[]) {
  const sortedIncidents = [...incidents].sort(
    (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  );
  return groupBy(sortedIncidents, incident => formatParkTime(incident.occurredAt, 'MMMM yyyy')).map(
    ([title, items]) => ({ key: title, heading: { title }, items }),
  );
}

interface IncidentListProps {
  parkId: string | undefined;
  initialFilters?: IncidentFilters;
}

export function IncidentList({ parkId, initialFilters }: IncidentListProps) {
  const { t } = useTranslation();
  const membership = useMembership();
  const now = useNow();
  const list = useListFilters<IncidentFilters>(initialFilters);
  const filters = { ...list.filters, parkId: list.filters.isParkDeleted ? undefined : parkId };
  const query = usePagedQuery(api.endpoints.listIncidents, filters);
  const unlistedIncidents = useUnlistedItems('incident', query)
    .map(item => toLocalIncident(item, membership))
    .filter(incident => matchesIncidentFilters(incident, filters));

  const emptyState = list.isFiltered ? (
    <NoResults controls="searchAndFilter" onClear={list.clearFilters} />
  ) : (
    <EmptyState
      illustration="incidents"
      title={t('incidents.list.emptyTitle')}
      message={t('incidents.list.emptyMessage')}
    />
  );

  return (
    <>
      <ListControls>
        <SearchField
          label={t('incidents.list.search')}
          value={list.searchText}
          onChangeText={list.setSearchText}
        />
        <IncidentFilterBar filters={filters} onChange={list.changeFilters} />
      </ListControls>
      <MergedListView
        query={query}
        localItems={unlistedIncidents}
        rowSkeleton={<IconRowSkeleton bodyLineCount={2} badgeCount={2} />}
      >
        {(incidents, footer) => (
          <GroupedList
            sections={groupByMonth(incidents)}
            renderItem={incident => (
              <IncidentRow incident={incident} now={now} showsPark={!filters.parkId} />
            )}
            query={query}
            empty={emptyState}
            footer={footer}
            hasFloatingButton
          />
        )}
      </MergedListView>
      <ReportButton parkId={parkId} />
    </>
  );
}
