import { accountJobs } from '../account/jobs.ts';
import { failAbandonedItemsJob, processItemJob } from '../items/jobs.ts';
import { cleanUpJob } from '../maintenance/jobs.ts';
import { notificationJobs } from '../notifications/jobs.ts';
import { tryOnJobs } from '../tryOn/jobs.ts';
import type { Job } from './job.ts';

export const ALL_JOBS: Job[] = [
  processItemJob,
  failAbandonedItemsJob,
  cleanUpJob,
  ...tryOnJobs,
  ...notificationJobs,
  ...accountJobs,
];
