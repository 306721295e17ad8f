import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParkProgress } from '../../../api/generatedApi';
import type { QueryResult } from '../../../hooks/useApiQuery';
import { useMembership } from '../../../hooks/useMembership';
import { useAppDispatch } from '../../../store/hooks';
import { parkSelected, parkUsed } from '../../../store/slices/preferencesSlice';
import { Badge } from '../../common/Badge';
import { GroupedList } from '../../common/GroupedList';
import { IconTile } from '../../common/IconTile';
import { ListRow } from '../../common/ListRow';
import { AddTaskButton } from '../tasks/AddTaskButton';
import { TaskProgressBar } from '../tasks/TaskProgressBar';
import { formatProgress } from '../tasks/taskText';

interface ParkProgressListProps {
  query: QueryResult<unknown>;
  progressList: ParkProgress[];
}

/** Today for more parks than the phone holds: a row for each, the most overdue first. */
export function ParkProgressList({ query, progressList }: ParkProgressListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useMembership()
    .parks.flatMap(({ id, name }) => {
      const progress = progressList.find(({ parkId }) => parkId === id);
      return progress ? { id, name, ...progress } : [];
    })
    .sort((first, second) => second.overdueCount - first.overdueCount);

  function selectPark(parkId: string) {
    dispatch(parkUsed(parkId));
    dispatch(parkSelected(parkId));
  }

  return (
    <GroupedList
      query={query}
      hasFloatingButton
      sections={[{ key: 'parks', heading: { title: t('tasks.today.byPark') }, items }]}
      renderItem={({ id, name, overdueCount: count, ...counts }) => {
        const hasTasks = counts.openCount + counts.doneCount + counts.skippedCount > 0;
        return (
          <ListRow
            title={name}
            subtitle={hasTasks ? formatProgress(counts) : t('tasks.today.emptyTitle')}
            leading={<IconTile icon="pine-tree" tone="success" />}
            badge={
              count > 0 && <Badge tone="danger" label={t('tasks.badges.overdueCount', { count })} />
            }
            onPress={() => selectPark(id)}
          >
            {hasTasks && (
              <View aria-hidden className="mt-1.5">
                <TaskProgressBar counts={counts} />
              </View>
            )}
          </ListRow>
        );
      }}
      empty={null}
      footer={<AddTaskButton />}
    />
  );
}
