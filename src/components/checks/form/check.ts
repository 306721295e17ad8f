import type { CheckItem, Task } from '../../../api/generatedApi';
import type { LocalTask } from '../../../sync/parkWork/localTasks';

type Subject = Pick<
  Task,
  'parkId' | 'moduleKey' | 'title' | 'assetId' | 'assetName' | 'templateId' | 'templateVersion'
>;

/** What the check form needs to know about a task or an on-demand check. */
export interface Check extends Subject {
  items: CheckItem[];
  /** Undefined for an on-demand check. */
  task?: LocalTask;
}
