import { useTranslation } from 'react-i18next';
import type { MaintenanceJob } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership } from '../../hooks/useMembership';
import { useParkMembers } from '../../hooks/useParkMembers';
import { useSheet } from '../../hooks/useSheet';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SelectSheet } from '../common/SelectSheet';
import { toAssigneeOptions } from '../team/memberOptions';
import { useJobActions } from './useJobActions';

/** Those who cannot edit the job can only take it while unassigned, or hand it back. */
export function JobAssigneeRow({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const { id: currentMemberId } = useMembership().member;
  const { canEdit, assignJob } = useJobActions(job);
  const assignment = useAsyncAction(assignJob);
  const members = useParkMembers(job.parkId).filter(({ id }) => canEdit || id === currentMemberId);
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const { assigneeId, assigneeName } = job;
  const canAssign = canEdit || assigneeId === null || assigneeId === currentMemberId;

  return (
    <>
      <ListRow
        leading={
          assigneeName ? (
            <Avatar name={assigneeName} size={44} />
          ) : (
            <IconTile icon="account-group-outline" />
          )
        }
        title={assigneeName ?? t('team.assignee.unassigned')}
        subtitle={t('jobs.detail.assignee')}
        onPress={canAssign && isOnline && job.status !== 'done' ? sheet.open : undefined}
      />
      <SelectSheet
        sheet={sheet}
        title={t('jobs.detail.assign')}
        options={toAssigneeOptions(members)}
        value={assigneeId}
        onSelect={assignment.run}
      />
    </>
  );
}
