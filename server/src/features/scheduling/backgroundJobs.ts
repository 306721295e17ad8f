import type { BackgroundJob } from '../../worker/backgroundJob.js';

export const schedulingBackgroundJobs: BackgroundJob[] = [];
