import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MaintenanceJobDetail } from '../../api/generatedApi';
import { useNow } from '../../hooks/useNow';
import { formatRelativeDateTime } from '../../utils/time';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { TYPE_ICONS } from '../incidents/incidentOptions';
import { JobAssigneeRow } from './JobAssigneeRow';
import { isJobOverdue } from './localJob';
import { useJobActions } from './useJobActions';

export function JobDetails({ job }: { job: MaintenanceJobDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { canEdit } = useJobActions(job);
  const { dueAt, assetId, sourceRecordId, sourceIncidentId } = job;
  const isOverdue = isJobOverdue(job, now);
  return (
    <RowGroup>
      <JobAssigneeRow job={job} />
      <ListRow
        leading={<IconTile icon="calendar-clock" tone={isOverdue ? 'danger' : 'neutral'} />}
        title={dueAt ? formatRelativeDateTime(dueAt, now) : t('jobs.fields.noDueDate')}
        subtitle={t('jobs.detail.dueDate')}
        badge={isOverdue && <Badge tone="danger" label={t('jobs.overdue')} />}
        onPress={canEdit ? () => navigation.navigate('JobEdit', { jobId: job.id }) : undefined}
      />
      {assetId && job.assetName && (
        <ListRow
          leading={<IconTile icon="tag-outline" />}
          title={job.assetName}
          subtitle={t('jobs.detail.asset')}
          onPress={() => navigation.navigate('AssetDetail', { assetId })}
        />
      )}
      {sourceRecordId && job.sourceRecordTitle && (
        <ListRow
          leading={<IconTile icon="clipboard-alert-outline" />}
          title={job.sourceRecordTitle}
          subtitle={t('jobs.detail.sourceRecord')}
          onPress={() => navigation.navigate('CheckRecordDetail', { recordId: sourceRecordId })}
        />
      )}
      {sourceIncidentId && job.sourceIncidentType && (
        <ListRow
          leading={<IconTile icon={TYPE_ICONS[job.sourceIncidentType]} />}
          title={t(`incidents.types.${job.sourceIncidentType}`)}
          subtitle={t('jobs.detail.sourceIncident')}
          onPress={() => navigation.navigate('IncidentDetail', { incidentId: sourceIncidentId })}
        />
      )}
    </RowGroup>
  );
}
