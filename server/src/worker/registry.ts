import { fileBackgroundJobs } from '../features/files/backgroundJobs.js';
import { notificationBackgroundJobs } from '../features/notifications/backgroundJobs.js';
import { schedulingBackgroundJobs } from '../features/scheduling/backgroundJobs.js';
import { sendMailJob } from '../mail/queue.js';
import { unlockAbandonedJobsJob } from './abandonedJobs.js';
import type { BackgroundJob } from './backgroundJob.js';
import { purgeExpiredRowsJob } from './expiredRows.js';
import { mergeRollupsJob } from './rollups.js';
import { refreshSearchCopiesJob } from './searchCopies.js';

export const BACKGROUND_JOBS: BackgroundJob[] = [
  sendMailJob,
  unlockAbandonedJobsJob,
  purgeExpiredRowsJob,
  mergeRollupsJob,
  refreshSearchCopiesJob,
  ...fileBackgroundJobs,
  ...notificationBackgroundJobs,
  ...schedulingBackgroundJobs,
];
