import type { ModuleKey, Task, TaskFilter } from '../../api/generatedApi';
import { CheckRecordDetailScreen } from '../../screens/checks/CheckRecordDetailScreen';
import { CheckRecordsScreen } from '../../screens/checks/CheckRecordsScreen';
import { CheckRoundScreen } from '../../screens/checks/CheckRoundScreen';
import { CompleteCheckScreen } from '../../screens/checks/CompleteCheckScreen';
import { TaskEditScreen } from '../../screens/checks/TaskEditScreen';
import { TaskListScreen } from '../../screens/checks/TaskListScreen';
import { Stack } from '../stack';

export type CheckRoutes = {
  /** Opens a task, or starts an on-demand check. */
  CompleteCheck:
    { parkId: string; taskId: string } | { parkId: string; templateId: string; assetId?: string };
  /** `dueAt` opens every task of the park with that due time, which is what a reminder covers. */
  CheckRound: { parkId: string; roundKey: string } | { parkId: string; dueAt: string };
  /** `clientId` opens a record that is in the outbox. */
  CheckRecordDetail: { recordId: string } | { clientId: string };
  CheckRecords: { parkId: string; moduleKey: ModuleKey; assetId?: string };
  TaskList: { parkId?: string; moduleKey?: ModuleKey; filter: Exclude<TaskFilter, 'today'> };
  /** Edits or adds a one-off task. */
  TaskEdit: { task: Task } | { parkId?: string; moduleKey?: ModuleKey };
};

export const checkScreens = (
  <>
    <Stack.Screen name="CompleteCheck" component={CompleteCheckScreen} />
    <Stack.Screen name="CheckRound" component={CheckRoundScreen} />
    <Stack.Screen name="CheckRecordDetail" component={CheckRecordDetailScreen} />
    <Stack.Screen name="CheckRecords" component={CheckRecordsScreen} />
    <Stack.Screen name="TaskList" component={TaskListScreen} />
    <Stack.Screen name="TaskEdit" component={TaskEditScreen} />
  </>
);
