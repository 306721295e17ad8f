import { StackActions } from '@react-navigation/native';
import type { AuditEvent } from '../../api/generatedApi';
import type { MainStackParamList } from '../../navigation/types';

function createPushAction<Name extends keyof MainStackParamList>(
  name: Name,
  params: MainStackParamList[Name],
) {
  return StackActions.push(name, params);
}

/** Returns the navigation action that opens the event's record, or undefined if there is none. */
export function getOpenRecordAction({ target, parkId }: AuditEvent) {
  switch (target?.type) {
    case 'park':
      return createPushAction('ParkDetail', { parkId: target.id });
    case 'member':
      return createPushAction('MemberDetail', { memberId: target.id });
    case 'asset':
      return createPushAction('AssetDetail', { assetId: target.id });
    case 'closed_period':
      return parkId ? createPushAction('ClosedPeriods', { parkId }) : undefined;
    case 'check_template':
      return parkId && target.moduleKey
        ? createPushAction('TemplateEdit', {
            parkId,
            moduleKey: target.moduleKey,
            templateId: target.id,
          })
        : undefined;
    case 'task':
      return parkId ? createPushAction('CompleteCheck', { parkId, taskId: target.id }) : undefined;
    case 'check_record':
      return createPushAction('CheckRecordDetail', { recordId: target.id });
    case 'incident':
      return createPushAction('IncidentDetail', { incidentId: target.id });
    case 'job':
      return createPushAction('JobDetail', { jobId: target.id });
    case 'document':
      return createPushAction('DocumentDetail', { documentId: target.id });
    case 'risk_assessment':
      return createPushAction('RiskAssessmentDetail', { assessmentId: target.id });
    case 'training_record':
      return createPushAction('TrainingRecordDetail', { trainingRecordId: target.id });
  }
}
