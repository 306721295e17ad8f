import type { ModuleKey } from '../../api/generatedApi';
import { JobDetailScreen } from '../../screens/jobs/JobDetailScreen';
import { JobEditScreen } from '../../screens/jobs/JobEditScreen';
import { JobListScreen } from '../../screens/jobs/JobListScreen';
import { JobReportScreen } from '../../screens/jobs/JobReportScreen';
import { UnsentJobScreen } from '../../screens/jobs/UnsentJobScreen';
import { Stack } from '../stack';

export type JobRoutes = {
  JobList: { parkId?: string; assetId?: string; assetName?: string };
  JobReport: { parkId?: string; moduleKey?: ModuleKey; assetId?: string } | undefined;
  JobDetail: { jobId: string };
  JobEdit: { jobId: string };
  UnsentJob: { clientId: string };
};

export const jobScreens = (
  <>
    <Stack.Screen name="JobList" component={JobListScreen} />
    <Stack.Screen name="JobReport" component={JobReportScreen} />
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen name="JobEdit" component={JobEditScreen} />
    <Stack.Screen name="UnsentJob" component={UnsentJobScreen} />
  </>
);
