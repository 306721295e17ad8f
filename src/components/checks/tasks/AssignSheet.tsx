import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Task, useUpdateTaskMutation } from '../../../api/generatedApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useParkMembers } from '../../../hooks/useParkMembers';
import type { SheetController } from '../../../hooks/useSheet';
import { showSuccessToast } from '../../../utils/toast';
import { ConnectionNotice } from '../../common/ConnectionNotice';
import { OptionList } from '../../common/OptionList';
import { Sheet } from '../../common/Sheet';
import { toAssigneeOptions } from '../../team/memberOptions';

export function AssignSheet({ sheet, task }: { sheet: SheetController; task: Task }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const members = useParkMembers(task.parkId);
  const [updateTask] = useUpdateTaskMutation();
  const assignment = useAsyncAction(async (assigneeId: string | null) => {
    sheet.close();
    const { assigneeName: name } = await updateTask({ id: task.id, body: { assigneeId } }).unwrap();
    showSuccessToast(name ? t('tasks.assign.current', { name }) : t('tasks.assign.removed'));
  });

  return (
    <Sheet sheet={sheet} title={t('tasks.assign.title')} isScrollable={false}>
      {isOnline ? (
        <OptionList
          role="radio"
          options={toAssigneeOptions(members)}
          selectedValues={[task.assigneeId]}
          onPress={assignment.run}
        />
      ) : (
        <View className="px-4 pb-4">
          <ConnectionNotice />
        </View>
      )}
    </Sheet>
  );
}
