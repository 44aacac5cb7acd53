import { TZDate } from '@date-fns/tz';
import { formatISO, isSunday, setHours, startOfDay } from 'date-fns';
import { z } from 'zod';
import { defineJob, enqueueJob } from '../jobs/job.ts';
import { dateSchema, idSchema } from '../openapi/commonSchemas.ts';
import { describeTomorrowsOutfit } from '../stylist/suggestionService.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import { defineNotificationJob, enqueueNotification, NOTIFICATION_PRIORITIES } from './delivery.ts';
import { claimWeeklyReminder, listUnremindedUserIds, listUserTimeZones } from './notificationRepository.ts';
import type { Notification } from './schemas.ts';

const REMINDER_HOUR = 18;

const EMPTY_CLOSET_REMINDER: Notification = {
  type: 'weekly_outfit',
  title: 'Plan your week',
  body: 'Add a few more pieces to your closet, and next Sunday we’ll suggest an outfit from them.',
  appPath: 'closet',
};

/** A reminder stays due until Sunday ends, so that it is still sent after an outage at 18:00. */
function findDueReminder(now: Date, timeZone: string): { date: string; dueAt: Date } | null {
  const localNow = new TZDate(now, timeZone);
  if (!isSunday(localNow) || localNow.getHours() < REMINDER_HOUR) return null;
  return {
    date: formatISO(localNow, { representation: 'date' }),
    dueAt: new Date(setHours(startOfDay(localNow), REMINDER_HOUR)),
  };
}

export const composeWeeklyReminderJob = defineNotificationJob({
  name: 'compose_weekly_reminder',
  payloadSchema: z.object({ userId: idSchema, date: dateSchema }),
  async run(dependencies, { userId, date }) {
    const body = await describeTomorrowsOutfit(dependencies, userId);
    const notification: Notification = body
      ? { type: 'weekly_outfit', title: 'An outfit to start your week', body, appPath: 'stylist' }
      : EMPTY_CLOSET_REMINDER;

    // The claim commits together with the send jobs, so two workers or a restart cannot enqueue them twice.
    await withUserLock(dependencies, userId, async ({ client }) => {
      if (await claimWeeklyReminder(client, userId, date))
        await enqueueNotification(client, userId, notification);
    });
  },
});

export const scheduleWeeklyRemindersJob = defineJob({
  name: 'schedule_weekly_reminders',
  payloadSchema: z.object({}),
  maxAttempts: 3,
  // Sunday evening falls on Sunday or Monday in UTC, and every UTC offset is a multiple of 15 minutes.
  schedule: '*/5 * * * 0,1',
  async run({ pool, clock }) {
    for (const timeZone of await listUserTimeZones(pool)) {
      const reminder = findDueReminder(clock.now(), timeZone);
      if (!reminder) continue;
      for (const userId of await listUnremindedUserIds(pool, timeZone, reminder)) {
        const options = {
          jobKey: `weekly_reminder:${userId}`,
          priority: NOTIFICATION_PRIORITIES.weekly_outfit,
        };
        await enqueueJob(pool, composeWeeklyReminderJob, { userId, date: reminder.date }, options);
      }
    }
  },
});
