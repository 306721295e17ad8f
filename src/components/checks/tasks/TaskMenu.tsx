import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteTaskMutation } from '../../../api/generatedApi';
import { useMembership } from '../../../hooks/useMembership';
import { useSheet } from '../../../hooks/useSheet';
import { useAppDispatch } from '../../../store/hooks';
import { createClientId } from '../../../sync/clientId';
import { submitItem } from '../../../sync/outboxActions';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { isTaskOpen } from '../../../utils/tasks';
import { showSuccessToast } from '../../../utils/toast';
import { ActionMenu } from '../../common/ActionMenu';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { AssignSheet } from './AssignSheet';
import { SkipSheet } from './SkipSheet';

interface TaskMenuProps {
  task: LocalTask;
  /** Runs after the task is skipped or deleted, before the screen closes. */
  onClosed?(): void;
}

export function TaskMenu({ task: { outboxItem: _outboxItem, ...task }, onClosed }: TaskMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isManager } = useMembership();
  const [deleteTask] = useDeleteTaskMutation();
  const [clientId] = useState(createClientId);
  const skipSheet = useSheet();
  const assignSheet = useSheet();
  const deleteSheet = useSheet();
  const { parkId, moduleKey, title, assetName, assigneeName } = task;
  const isOpen = isTaskOpen(task);
  const isEditable = isManager && !task.templateId && task.status !== 'done';

  async function skipTask(reason: string) {
    const summary = { parkId, moduleKey, title, subtitle: assetName ?? undefined };
    await dispatch(submitItem({ ...summary, kind: 'skip', task, body: { clientId, reason } }));
    return 1;
  }

  function closeScreen() {
    onClosed?.();
    navigation.goBack();
  }

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          isOpen && {
            label: t('tasks.skip.action'),
            description: t('tasks.skip.actionHint'),
            icon: 'debug-step-over',
            onPress: skipSheet.open,
          },
          isOpen &&
            isManager && {
              label: t('tasks.assign.action'),
              description: assigneeName ?? t('team.assignee.unassigned'),
              icon: 'account-arrow-right-outline',
              onPress: assignSheet.open,
            },
          isEditable && {
            label: t('tasks.edit.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('TaskEdit', { task }),
          },
          isEditable && {
            label: t('tasks.edit.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <SkipSheet
        sheet={skipSheet}
        title={t('tasks.skip.title')}
        onSkip={skipTask}
        onSkipped={closeScreen}
      />
      {isManager && <AssignSheet sheet={assignSheet} task={task} />}
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('tasks.edit.deleteTitle')}
        message={t('tasks.edit.deleteMessage', { title })}
        confirmLabel={t('tasks.edit.delete')}
        onConfirm={() => deleteTask({ id: task.id }).unwrap()}
        onConfirmed={() => {
          showSuccessToast(t('tasks.edit.deleted'));
          closeScreen();
        }}
      />
    </>
  );
}
