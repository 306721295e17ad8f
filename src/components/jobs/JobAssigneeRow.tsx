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
import { toMemberOption } from '../team/memberOptions';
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
  const unassignedTile = <IconTile icon="account-outline" />;

  return (
    <>
      <ListRow
        leading={assigneeName ? <Avatar name={assigneeName} size={44} /> : unassignedTile}
        title={assigneeName ?? t('jobs.unassigned')}
        subtitle={t('jobs.detail.assignee')}
        onPress={canAssign && isOnline && job.status !== 'done' ? sheet.open : undefined}
      />
      <SelectSheet<string | null>
        sheet={sheet}
        title={t('jobs.detail.assign')}
        options={[
          { value: null, label: t('jobs.unassigned'), leading: unassignedTile },
          ...members.map(toMemberOption),
        ]}
        value={assigneeId}
        onSelect={assignment.run}
      />
    </>
  );
}
