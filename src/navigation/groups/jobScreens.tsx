import type { ModuleKey } from '../../api/generatedApi';

export type JobRoutes = {
  JobList: { parkId?: string; assetId?: string };
  JobReport: { parkId?: string; moduleKey?: ModuleKey; assetId?: string } | undefined;
  JobDetail: { jobId: string };
};

export const jobScreens = <></>;
