import type { Job } from '../jobs/job.ts';
import { sendEmailJob, sendPushJob } from './delivery.ts';
import { composeWeeklyReminderJob, scheduleWeeklyRemindersJob } from './weeklyReminder.ts';

export const notificationJobs: Job[] = [
  sendPushJob,
  sendEmailJob,
  scheduleWeeklyRemindersJob,
  composeWeeklyReminderJob,
];
