import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type ExpiryStatus, type TrainingRecord } from '../../api/generatedApi';
import { useExpiryList } from '../../hooks/useExpiryList';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { groupBy } from '../../utils/collections';
import { getExpiryStatus } from '../../utils/expiry';
import { matchesSearch } from '../../utils/search';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { GroupedList } from '../common/GroupedList';
import { NoResults } from '../common/NoResults';
import { QueryView } from '../common/QueryView';
import type { SearchState } from '../common/SearchableScreen';
import { ExpiryListSkeleton } from '../documents/ExpiryListSkeleton';
import { ExpiryFilter } from '../documents/ExpiryFilter';
import { TraineesLink } from './TraineesLink';
import { TrainingRow } from './TrainingRow';

interface TrainingListProps {
  scope: { parkId?: string; memberId?: string };
  search: SearchState;
}

export function TrainingList({ scope, search }: TrainingListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const today = useToday();
  const [expiryStatus, setExpiryStatus] = useState<ExpiryStatus>();
  const query = useExpiryList(api.endpoints.listTrainingRecords, {
    scope,
    today,
    filters: { expiryStatus, search: search.text },
    matchesFilters: record => matchesSearch(`${record.course} ${record.memberName}`, search.text),
  });
  const isFiltered = Boolean(expiryStatus || search.text);
  const isEmpty = !isFiltered && query.data?.items.length === 0;
  const coversTeam = scope.memberId === undefined;
  const addAction = {
    icon: 'plus',
    label: t('training.add'),
    onPress: () => navigation.navigate('TrainingRecordAdd', scope),
  } as const;

  function clearFilters() {
    setExpiryStatus(undefined);
    search.clear();
  }

  function getSectionTitle({ isSuperseded, expiresOn }: TrainingRecord): string {
    return t(
      isSuperseded
        ? 'training.superseded'
        : `documents.expiry.statuses.${getExpiryStatus(expiresOn, today)}`,
    );
  }

  const emptyState = (
    <EmptyState
      illustration="training"
      title={t('training.empty.title')}
      message={t(isManager ? 'training.empty.manager' : 'training.empty.staff')}
      action={isManager ? addAction : undefined}
    />
  );

  return (
    <>
      <QueryView query={query} skeleton={<ExpiryListSkeleton />}>
        {({ items, counts }) => (
          <GroupedList
            query={query}
            hasFloatingButton={isManager}
            header={
              !isEmpty && (
                <>
                  <ExpiryFilter
                    counts={counts}
                    selectedStatus={expiryStatus}
                    onSelect={setExpiryStatus}
                  />
                  {coversTeam && !isFiltered && <TraineesLink parkId={scope.parkId} />}
                </>
              )
            }
            sections={groupBy(items, getSectionTitle).map(([title, records]) => ({
              key: title,
              heading: {
                title,
                action: expiryStatus && {
                  label: t('common.actions.showAll'),
                  onPress: clearFilters,
                },
              },
              items: records,
            }))}
            renderItem={record => (
              <TrainingRow record={record} today={today} showsHolder={coversTeam} />
            )}
            empty={
              isFiltered ? (
                <NoResults controls="searchAndFilter" onClear={clearFilters} />
              ) : (
                emptyState
              )
            }
          />
        )}
      </QueryView>
      {isManager && !isEmpty && <FloatingButton {...addAction} />}
    </>
  );
}
