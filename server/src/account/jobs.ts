import type { Job } from '../jobs/job.ts';
import { purgeDeletedAccountsJob } from './deletion.ts';

export const accountJobs: Job[] = [purgeDeletedAccountsJob];
