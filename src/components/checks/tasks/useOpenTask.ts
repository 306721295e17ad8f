import { useNavigation } from '@react-navigation/native';
import type { CheckRoutes } from '../../../navigation/groups/checkScreens';
import type { LocalTask } from '../../../sync/parkWork/localTasks';

/** Returns undefined for a task with no record. */
function getRecordParams({
  completedRecordId,
  outboxItem,
}: LocalTask): CheckRoutes['CheckRecordDetail'] | undefined {
  if (outboxItem?.kind === 'checkRecord') {
    return { clientId: outboxItem.clientId };
  }
  return completedRecordId ? { recordId: completedRecordId } : undefined;
}

/** Returns a function that opens a task's record, or its check if it has none. */
export function useOpenTask() {
  const navigation = useNavigation();
  return (task: LocalTask) => {
    const recordParams = getRecordParams(task);
    if (recordParams) {
      navigation.navigate('CheckRecordDetail', recordParams);
    } else {
      navigation.navigate('CompleteCheck', { parkId: task.parkId, taskId: task.id });
    }
  };
}
