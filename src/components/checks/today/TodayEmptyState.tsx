import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/EmptyState';
import { NoResults } from '../../common/NoResults';
import { NoChecksState } from '../tasks/NoChecksState';
import type { TodayFilterProps } from './TodayControls';

interface TodayEmptyStateProps extends TodayFilterProps {
  /** The listed park, if it has no checks at all. */
  unscheduledParkId?: string;
}

export function TodayEmptyState({
  filter,
  onFilterChange,
  unscheduledParkId,
}: TodayEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (filter.searchText) {
    return <NoResults onClear={() => onFilterChange({})} />;
  }
  if (filter.isMineOnly) {
    return (
      <EmptyState
        illustration="allDone"
        title={t('tasks.today.noneMineTitle')}
        message={t('tasks.today.noneMineMessage')}
        action={{
          label: t('tasks.today.showEveryone'),
          variant: 'secondary',
          onPress: () => onFilterChange({}),
        }}
      />
    );
  }
  if (!unscheduledParkId) {
    return (
      <EmptyState
        illustration="allDone"
        title={t('tasks.today.emptyTitle')}
        message={t('tasks.today.emptyMessage')}
      />
    );
  }
  const setUpAction = {
    label: t('tasks.today.setUp'),
    onPress: () => navigation.navigate('ParkSetup', { parkId: unscheduledParkId }),
  };
  return <NoChecksState managerAction={setUpAction} />;
}
