import type { MainStackParamList } from '../../navigation/types';
import type { NotificationTarget } from '../../utils/alerts';

type TargetRoute = {
  [Name in keyof MainStackParamList]: { name: Name; params: MainStackParamList[Name] };
}[keyof MainStackParamList];

/** Returns the route that shows `target`, or undefined for a type that this version lacks. */
export function getTargetRoute(target: NotificationTarget): TargetRoute | undefined {
  const { kind, targetType, targetId, parkId, dueAt } = target;
  switch (targetType) {
    case 'task':
      return parkId ? { name: 'CompleteCheck', params: { parkId, taskId: targetId } } : undefined;
    case 'task_list':
      return kind === 'due' && dueAt
        ? { name: 'CheckRound', params: { parkId: targetId, dueAt } }
        : { name: 'TaskList', params: { parkId: targetId, filter: 'overdue' } };
    case 'check_record':
      return { name: 'CheckRecordDetail', params: { recordId: targetId } };
    case 'incident':
      return { name: 'IncidentDetail', params: { incidentId: targetId } };
    case 'job':
      return { name: 'JobDetail', params: { jobId: targetId } };
    case 'document':
      return { name: 'DocumentDetail', params: { documentId: targetId } };
    case 'risk_assessment':
      return { name: 'RiskAssessmentDetail', params: { assessmentId: targetId } };
    case 'training_record':
      return { name: 'TrainingRecordDetail', params: { trainingRecordId: targetId } };
    case 'support_ticket':
      return { name: 'SupportTicket', params: { ticketId: targetId } };
  }
}
