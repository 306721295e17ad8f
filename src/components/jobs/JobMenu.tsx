import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type MaintenanceJob, useDeleteMaintenanceJobMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../store/hooks';
import { removeSentItems } from '../../sync/sentItems';
import { showSuccessToast } from '../../utils/toast';
import { ActionMenu } from '../common/ActionMenu';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { useJobActions } from './useJobActions';

export function JobMenu({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { canEdit, changeStatus } = useJobActions(job);
  const stop = useAsyncAction(() => changeStatus('open'));
  const [deleteJob] = useDeleteMaintenanceJobMutation();
  const deleteSheet = useSheet();
  return (
    <>
      <ActionMenu
        title={job.title}
        actions={[
          canEdit && {
            label: t('jobs.form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('JobEdit', { jobId: job.id }),
          },
          job.status === 'in_progress' && {
            label: t('jobs.detail.stop'),
            icon: 'pause',
            onPress: stop.run,
          },
          canEdit && {
            label: t('jobs.delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('jobs.delete.title')}
        message={t('jobs.delete.message')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteJob({ id: job.id }).unwrap()}
        onConfirmed={() => {
          navigation.goBack();
          dispatch(removeSentItems([job.clientId]));
          showSuccessToast(t('jobs.delete.done'));
        }}
      />
    </>
  );
}
