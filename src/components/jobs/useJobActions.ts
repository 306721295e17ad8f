import { useTranslation } from 'react-i18next';
import {
  type JobStatus,
  type MaintenanceJob,
  type UpdateMaintenanceJobBody,
  useUpdateMaintenanceJobMutation,
} from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { showSuccessToast } from '../../utils/toast';

export function useJobActions(job: MaintenanceJob) {
  const { t } = useTranslation();
  const { member, isManager } = useMembership();
  const [updateMaintenanceJob] = useUpdateMaintenanceJobMutation();
  const updateJob = (updateMaintenanceJobBody: UpdateMaintenanceJobBody) =>
    updateMaintenanceJob({ id: job.id, updateMaintenanceJobBody }).unwrap();

  return {
    /** Also covers deleting and assigning. The server enforces the same rule. */
    canEdit: isManager || job.createdBy === member.userId,
    updateJob,
    /** Starting an unassigned job also takes it. */
    async changeStatus(status: JobStatus) {
      const isTaking = status === 'in_progress' && job.assigneeId === null;
      await updateJob({ status, assigneeId: isTaking ? member.id : undefined });
      showSuccessToast(t(`jobs.statusChanged.${status}`));
    },
    async assignJob(assigneeId: string | null) {
      const { assigneeName: name } = await updateJob({ assigneeId });
      showSuccessToast(name ? t('jobs.detail.assigned', { name }) : t('jobs.detail.unassigned'));
    },
  };
}
