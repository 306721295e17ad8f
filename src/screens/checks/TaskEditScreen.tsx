import { millisecondsInHour } from 'date-fns/constants';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateTaskMutation, useUpdateTaskMutation } from '../../api/generatedApi';
import { AssetField } from '../../components/assets/AssetField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { ModuleField } from '../../components/form/ModuleField';
import { ParkField } from '../../components/form/ParkField';
import { TextField } from '../../components/form/TextField';
import { AssigneeField } from '../../components/team/AssigneeField';
import { useFieldChange } from '../../hooks/useFieldChange';
import { usePark } from '../../hooks/useMembership';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';
import { taskSchema } from './taskSchema';

/** Returns the first whole hour that is at least two hours after `now`. */
function getDefaultDueAt(now: Date): string {
  const hourCount = Math.ceil(now.getTime() / millisecondsInHour) + 2;
  return new Date(hourCount * millisecondsInHour).toISOString();
}

export function TaskEditScreen({ route: { params }, navigation }: ScreenProps<'TaskEdit'>) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const task = 'task' in params ? params.task : undefined;
  const scope = 'task' in params ? params.task : params;
  const form = useZodForm({
    schema: taskSchema,
    defaultValues: {
      parkId: scope.parkId,
      moduleKey: scope.moduleKey ?? 'maintenance',
      title: task?.title ?? '',
      dueAt: task?.dueAt ?? getDefaultDueAt(getNow()),
      assetId: task?.assetId ?? null,
      assigneeId: task?.assigneeId ?? null,
    },
    async onSubmit(values) {
      const request = task
        ? updateTask({ id: task.id, body: pickChangedFields<typeof values>(task, values) })
        : createTask({ body: values });
      await request.unwrap();
      showSuccessToast(t('tasks.edit.saved'));
      navigation.goBack();
    },
  });
  const { control, setValue } = form;
  const [parkId, moduleKey] = useWatch({ control, name: ['parkId', 'moduleKey'] });

  // An asset belongs to one park and module, and an assignee may not work at another park.
  useFieldChange(form, ['parkId', 'moduleKey'], () => setValue('assetId', null));
  useFieldChange(form, ['parkId'], () => setValue('assigneeId', null));

  return (
    <FormScreen
      form={form}
      title={t(task ? 'tasks.edit.editTitle' : 'tasks.edit.addTitle')}
      subtitle={usePark(scope.parkId)?.name}
      submitLabel={t('tasks.edit.submit')}
    >
      <TextField
        control={control}
        name="title"
        label={t('tasks.edit.title')}
        placeholder={t('tasks.edit.titlePlaceholder')}
      />
      {!scope.parkId && <ParkField control={control} name="parkId" />}
      <DateTimeField control={control} name="dueAt" mode="datetime" label={t('tasks.edit.dueAt')} />
      <AssigneeField control={control} name="assigneeId" parkId={parkId} />
      <ModuleField control={control} name="moduleKey" parkId={parkId} />
      {parkId ? (
        <AssetField control={control} name="assetId" parkId={parkId} moduleKey={moduleKey} />
      ) : null}
    </FormScreen>
  );
}
