import { useTranslation } from 'react-i18next';
import type { IncidentDetail } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { ThreadLayout } from '../comments/ThreadLayout';
import { Notice } from '../common/Notice';
import { LinkedJobs } from '../jobs/LinkedJobs';
import { RaiseJobSheet } from '../jobs/RaiseJobSheet';
import { IncidentCard } from './IncidentCard';
import { IncidentDetails } from './IncidentDetails';
import { IncidentStatusActions } from './IncidentStatusActions';
import { IncidentTimeline } from './IncidentTimeline';
import { RiddorSection } from './RiddorSection';
import { useIncidentAccess } from './useIncidentAccess';

interface IncidentViewProps {
  incident: IncidentDetail;
  onRefresh(): Promise<unknown>;
}

export function IncidentView({ incident, onRefresh }: IncidentViewProps) {
  const { t } = useTranslation();
  const { isManager, isParkDeleted, isReadOnly } = useIncidentAccess(incident);
  const jobSheet = useSheet();
  const { id, parkId, parkName } = incident;

  return (
    <ThreadLayout
      parentType="incident"
      parentId={id}
      parkId={parkId}
      readOnlyMessage={isReadOnly ? t('incidents.detail.readOnly') : undefined}
      onRefresh={onRefresh}
    >
      {isParkDeleted && <Notice message={t('incidents.detail.parkDeleted', { parkName })} />}
      <IncidentCard incident={incident}>
        {isManager && !isParkDeleted && <IncidentStatusActions incident={incident} />}
      </IncidentCard>
      {isManager && incident.riddor && (
        <RiddorSection incident={incident} isReadOnly={isReadOnly} />
      )}
      <IncidentDetails incident={incident} />
      {!isParkDeleted && (
        <LinkedJobs
          parkId={parkId}
          filter={{ sourceIncidentId: id }}
          onRaise={isReadOnly ? undefined : jobSheet.open}
        />
      )}
      <IncidentTimeline incident={incident} />
      <RaiseJobSheet
        sheet={jobSheet}
        subtitle={t('incidents.detail.raiseJobSubtitle')}
        prefill={{
          parkId,
          sourceIncidentId: id,
          title: t('incidents.detail.jobTitle', {
            location: incident.location || t(`incidents.types.${incident.type}`),
          }),
          description: incident.description,
          priority: incident.severity === 'high' ? 'urgent' : 'normal',
        }}
      />
    </ThreadLayout>
  );
}
