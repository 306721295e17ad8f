import type { ModuleKey } from '../../api/generatedApi';

export type CheckRoutes = {
  /** Opens a task, or starts an on-demand check. */
  CompleteCheck:
    { parkId: string; taskId: string } | { parkId: string; templateId: string; assetId?: string };
  CheckRecordDetail: { recordId: string };
  TaskList: {
    parkId?: string;
    moduleKey?: ModuleKey;
    filter: 'overdue' | 'dueToday' | 'onTime' | 'late' | 'missed' | 'skipped' | 'failed';
  };
};

export const checkScreens = <></>;
