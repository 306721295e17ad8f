import { useTranslation } from 'react-i18next';
import { api, type ListRiskAssessmentsApiResponse } from '../../api/generatedApi';
import { Card } from '../../components/common/Card';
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
import { StatStrip } from '../../components/common/StatStrip';
import { ParkSwitcher } from '../../components/parks/ParkSwitcher';
import { AssessmentRow } from '../../components/risk/AssessmentRow';
import { useListFilters } from '../../hooks/useListFilters';
import { useMembership, usePark } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import type { ScreenProps } from '../../navigation/types';

const FILTER_ARGS = {
  all: {},
  overdue: { reviewStatus: 'overdue' },
  dueSoon: { reviewStatus: 'due_soon' },
  draft: { status: 'draft' },
  approved: { status: 'approved' },
} as const;

const FILTERS = ['all', 'overdue', 'dueSoon', 'draft', 'approved'] as const;

type Filter = (typeof FILTERS)[number];

const COUNTED_FILTERS = [
  { value: 'overdue', tone: 'danger' },
  { value: 'dueSoon', tone: 'warning' },
  { value: 'draft', tone: 'primary' },
] as const;

export function RiskAssessmentsScreen({ navigation, route }: ScreenProps<'RiskAssessments'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { isManager, parks } = useMembership();
  const selectedPark = useSelectedPark();
  const parkId = route.params?.parkId ?? selectedPark?.id;
  const park = usePark(parkId);
  const canSwitchPark = !route.params?.parkId && parks.length > 1;
  const { filters, isFiltered, searchText, setSearchText, changeFilters, clearFilters } =
    useListFilters<{ search?: string; chip?: Filter }>();
  const { search, chip: filter = 'all' } = filters;
  const query = usePagedQuery(api.endpoints.listRiskAssessments, {
    parkId,
    search,
    ...FILTER_ARGS[filter],
  });
  const isEmpty = !isFiltered && query.data?.items.length === 0;

  function setFilter(value: Filter) {
    changeFilters({ chip: value === 'all' ? undefined : value });
  }

  function renderCounts(counts: ListRiskAssessmentsApiResponse['counts']) {
    const stats = COUNTED_FILTERS.map(({ value, tone }) => ({
      label: t(`risk.filters.${value}`),
      value: counts[`${value}Count`],
      tone,
      onPress: () => setFilter(value),
    }));
    return (
      <Card>
        <StatStrip stats={stats} />
      </Card>
    );
  }

  const emptyState = (
    <EmptyState
      illustration="risk"
      title={t('risk.empty.title')}
      message={t(isManager ? 'risk.empty.managerMessage' : 'risk.empty.staffMessage')}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('risk.title')}
          subtitle={canSwitchPark ? undefined : park?.name}
          accessory={canSwitchPark && <ParkSwitcher />}
        />
      }
    >
      {!isEmpty && (
        <ListControls>
          <SearchField label={t('risk.search')} value={searchText} onChangeText={setSearchText} />
          {isManager && (
            <ChipBar>
              {FILTERS.map(value => (
                <Chip
                  key={value}
                  label={t(`risk.filters.${value}`)}
                  isSelected={value === filter}
                  onPress={() => setFilter(value)}
                />
              ))}
            </ChipBar>
          )}
        </ListControls>
      )}
      <QueryView query={query}>
        {({ items, counts }) => (
          <GroupedList
            query={query}
            header={isManager && !isFiltered && !isEmpty && renderCounts(counts)}
            sections={[{ key: 'assessments', items }]}
            renderItem={item => <AssessmentRow assessment={item} now={now} showsPark={!parkId} />}
            empty={isFiltered ? <NoResults onClear={clearFilters} /> : emptyState}
            hasFloatingButton={isManager}
          />
        )}
      </QueryView>
      {isManager && parks.length > 0 && (
        <FloatingButton
          icon="plus"
          label={t('risk.add')}
          onPress={() => navigation.navigate('RiskAssessmentEdit', { parkId })}
        />
      )}
    </Screen>
  );
}
