import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListFilters } from '../../hooks/useListFilters';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { GroupedList } from '../common/GroupedList';
import { IconRowSkeleton } from '../common/IconRowSkeleton';
import { ListControls } from '../common/ListControls';
import { MergedListView } from '../common/MergedListView';
import { NoResults } from '../common/NoResults';
import { SearchField } from '../common/SearchField';
import { JobFilterBar } from './JobFilterBar';
import { JobRow } from './JobRow';
import type { JobFilters, LocalJob } from './localJob';
import { useJobs } from './useJobs';

const SECTION_KEYS = ['urgent', 'normal', 'low', 'done'] as const;

function getSectionKey(job: LocalJob) {
  return job.status === 'done' ? job.status : job.priority;
}

export function JobList(scope: Pick<JobFilters, 'parkId' | 'assetId'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parks } = useMembership();
  const now = useNow();
  const list = useListFilters<JobFilters>();
  const { query, unlistedJobs } = useJobs({ ...list.filters, ...scope });

  const emptyState = list.isFiltered ? (
    <NoResults controls="searchAndFilter" onClear={list.clearFilters} />
  ) : (
    <EmptyState
      illustration="jobs"
      title={t('jobs.list.emptyTitle')}
      message={t('jobs.list.emptyMessage')}
    />
  );

  return (
    <>
      <ListControls>
        <SearchField
          label={t('jobs.list.search')}
          value={list.searchText}
          onChangeText={list.setSearchText}
        />
        <JobFilterBar filters={list.filters} onChange={list.changeFilters} />
      </ListControls>
      <MergedListView
        query={query}
        localItems={unlistedJobs}
        rowSkeleton={<IconRowSkeleton badgeCount={2} />}
      >
        {(jobs, footer) => (
          <GroupedList
            sections={SECTION_KEYS.map(key => ({
              key,
              heading: {
                title: t(key === 'done' ? 'jobs.statuses.done' : `jobs.priorityLabels.${key}`),
              },
              items: jobs.filter(job => getSectionKey(job) === key),
            }))}
            renderItem={job => <JobRow job={job} now={now} showsPark={!scope.parkId} />}
            query={query}
            empty={emptyState}
            footer={footer}
            hasFloatingButton
          />
        )}
      </MergedListView>
      {parks.length > 0 && (
        <FloatingButton
          icon="wrench-outline"
          label={t('jobs.reportFault')}
          onPress={() => navigation.navigate('JobReport', scope)}
        />
      )}
    </>
  );
}
