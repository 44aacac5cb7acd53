import { z } from 'zod';
import type { Database } from '../database/pool.ts';
import { defineJob, enqueueJob, type Job } from '../jobs/job.ts';
import { idSchema } from '../openapi/commonSchemas.ts';
import { createNotificationEmail } from './notificationContent.ts';
import { deletePushToken, findEmailRecipient, listPushRecipients } from './notificationRepository.ts';
import { notificationSchema, type Notification, type NotificationType } from './schemas.ts';

/** With the queue's exponential backoff, the last attempt is about half an hour after the first. */
const MAX_ATTEMPTS = 8;

/** Someone is waiting for a try-on, so it goes ahead of messages that are sent to everyone. */
export const NOTIFICATION_PRIORITIES: Record<NotificationType, number> = {
  tryon_ready: 0,
  weekly_outfit: 10,
  product_news: 20,
};

const emailPayloadSchema = z.object({ userId: idSchema, notification: notificationSchema });

/** The queue keeps a job whose last attempt throws, and its payload would outlive the user's account. */
export function defineNotificationJob<Payload>(job: Omit<Job<Payload>, 'maxAttempts'>): Job<Payload> {
  return defineJob({
    ...job,
    maxAttempts: MAX_ATTEMPTS,
    async run(dependencies, payload, context) {
      try {
        await job.run(dependencies, payload, context);
      } catch (error) {
        if (!context.isLastAttempt) throw error;
        dependencies.logger.error(
          { err: error },
          `Job ${job.name} failed ${MAX_ATTEMPTS} times and was dropped`,
        );
      }
    },
  });
}

// Both jobs look the recipient up again, so that a retry respects a sign-out or a changed setting.

export const sendPushJob = defineNotificationJob({
  name: 'send_push',
  payloadSchema: emailPayloadSchema.extend({ sessionId: idSchema }),
  async run({ pool, pushSender }, { userId, sessionId, notification }) {
    const { type, title, body, appPath } = notification;
    const recipients = await listPushRecipients(pool, userId, type);
    const recipient = recipients.find((candidate) => candidate.sessionId === sessionId);
    if (!recipient) return;

    const { token, platform } = recipient;
    const result = await pushSender.send({ token, platform, title, body, url: `hemline://${appPath}` });
    if (result === 'invalid_token') await deletePushToken(pool, token);
  },
});

export const sendEmailJob = defineNotificationJob({
  name: 'send_email',
  payloadSchema: emailPayloadSchema,
  async run({ pool, mailer, config }, { userId, notification }) {
    const recipient = await findEmailRecipient(pool, userId, notification.type);
    if (recipient) await mailer.send(createNotificationEmail(notification, recipient, config.publicBaseUrl));
  },
});

/**
 * Enqueues one job per enabled channel and device, so that a failed send is retried without repeating another.
 * Pass the client of the transaction that causes the notification.
 */
export async function enqueueNotification(
  database: Database,
  userId: string,
  notification: Notification,
): Promise<void> {
  const options = { priority: NOTIFICATION_PRIORITIES[notification.type] };
  for (const { sessionId } of await listPushRecipients(database, userId, notification.type)) {
    await enqueueJob(database, sendPushJob, { userId, sessionId, notification }, options);
  }
  if (await findEmailRecipient(database, userId, notification.type)) {
    await enqueueJob(database, sendEmailJob, { userId, notification }, options);
  }
}
