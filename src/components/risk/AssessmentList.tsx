import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { GroupedList } from '../common/GroupedList';
import { ListControls } from '../common/ListControls';
import { NoResults } from '../common/NoResults';
import { QueryView } from '../common/QueryView';
import type { SearchState } from '../common/SearchableScreen';
import { StatStrip } from '../common/StatStrip';
import { AssessmentListSkeleton } from './AssessmentListSkeleton';
import { AssessmentRow } from './AssessmentRow';

const FILTERS = [
  { name: 'overdue', tone: 'danger', args: { reviewStatus: 'overdue' } },
  { name: 'dueSoon', tone: 'warning', args: { reviewStatus: 'due_soon' } },
  { name: 'draft', tone: 'primary', args: { status: 'draft' } },
] as const;

interface AssessmentListProps {
  parkId: string | undefined;
  search: SearchState;
}

export function AssessmentList({ parkId, search }: AssessmentListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { isManager, parks } = useMembership();
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>();
  const searchText = useDebouncedValue(search.text.trim()) || undefined;
  // Read separately, so that the counts stay on screen while a filtered list loads.
  const unfilteredPage = usePagedQuery(api.endpoints.listRiskAssessments, { parkId }).data;
  const query = usePagedQuery(api.endpoints.listRiskAssessments, {
    parkId,
    search: searchText,
    ...selectedFilter?.args,
  });
  const isFiltered = Boolean(selectedFilter || searchText);
  const isEmpty = !isFiltered && query.data?.items.length === 0;
  const canAdd = isManager && parks.length > 0;
  const addAction = {
    icon: 'plus',
    label: t('risk.add'),
    onPress: () => navigation.navigate('RiskAssessmentEdit', { parkId }),
  } as const;

  function clearFilters() {
    setSelectedFilter(undefined);
    search.clear();
  }

  const emptyState = (
    <EmptyState
      illustration="risk"
      title={t('risk.empty.title')}
      message={t(isManager ? 'risk.empty.managerMessage' : 'risk.empty.staffMessage')}
      action={canAdd ? addAction : undefined}
    />
  );

  return (
    <>
      {isManager && unfilteredPage && unfilteredPage.items.length > 0 && (
        <ListControls>
          <Card>
            <StatStrip
              stats={FILTERS.map(filter => ({
                label: t(`risk.filters.${filter.name}`),
                value: unfilteredPage.counts[`${filter.name}Count`],
                tone: filter.tone,
                isSelected: filter === selectedFilter,
                onPress: () => setSelectedFilter(filter === selectedFilter ? undefined : filter),
              }))}
            />
          </Card>
        </ListControls>
      )}
      <QueryView
        query={query}
        skeleton={<AssessmentListSkeleton hasStatStrip={isManager && !unfilteredPage} />}
      >
        {({ items }) => (
          <GroupedList
            query={query}
            sections={[{ key: 'assessments', items }]}
            renderItem={item => <AssessmentRow assessment={item} now={now} showsPark={!parkId} />}
            empty={
              isFiltered ? (
                <NoResults
                  controls={isManager ? 'searchAndFilter' : 'search'}
                  onClear={clearFilters}
                />
              ) : (
                emptyState
              )
            }
            hasFloatingButton={isManager}
          />
        )}
      </QueryView>
      {canAdd && !isEmpty && <FloatingButton {...addAction} />}
    </>
  );
}
