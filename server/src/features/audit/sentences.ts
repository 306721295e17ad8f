import type { AuditEventInput } from './events.js';

type Action = AuditEventInput['action'];
type EntityType = AuditEventInput['entityType'];

const ENTITY_NOUNS: Record<EntityType, string> = {
  organisation: 'the organisation',
  park: 'the park',
  member: '',
  asset: '',
  check_template: 'the check',
  closed_period: 'the closed period',
  task: 'the task',
  check_record: 'the record of',
  incident: 'the incident',
  job: 'the job',
  comment: 'a comment on',
  document: 'the document',
  risk_assessment: 'the risk assessment',
  training_record: 'the training record',
  report: 'a compliance report for',
  spreadsheet: 'a spreadsheet of',
};

/** Any other action's name is its verb. */
const ACTION_VERBS: Partial<Record<Action, string>> = { created: 'added', updated: 'changed' };

const SPECIFIC_PHRASES: Partial<Record<`${EntityType}.${Action}`, string>> = {
  'organisation.created': 'created the organisation',
  'member.updated': 'changed the details of',
  'member.left': 'left the organisation',
  'task.skipped': 'skipped',
  'check_record.completed': 'signed off',
  'incident.created': 'reported the incident',
  'job.created': 'raised the job',
  'comment.created': 'commented on',
  'document.created': 'uploaded the document',
};

/** Returns the two parts of the sentence that follows the actor's name. */
export function describeAuditEvent({
  entityType,
  action,
  entityLabel,
}: Pick<AuditEventInput, 'entityType' | 'action' | 'entityLabel'>) {
  const defaultPhrase = `${ACTION_VERBS[action] ?? action} ${ENTITY_NOUNS[entityType]}`.trim();
  return {
    actionText: SPECIFIC_PHRASES[`${entityType}.${action}`] ?? defaultPhrase,
    // A member who left is both the actor and the entity.
    entityLabel: action === 'left' ? '' : entityLabel,
  };
}
