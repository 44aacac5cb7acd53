import { z } from 'zod';
import { notificationTypeSchema } from '../sync/recordSchemas.ts';

export const pushTokenRequestSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(['ios', 'android']),
});

/** A screen's path in the app's deep links, such as `stylist` or `try-on/<job id>`. */
const appPathSchema = z.string().regex(/^[a-z][a-z\d/-]{0,99}$/);

export const openScreenQuerySchema = z.object({ path: appPathSchema });

export const unsubscribeQuerySchema = z.object({ token: z.uuid() });

export const notificationSchema = z.object({
  type: notificationTypeSchema,
  title: z.string().trim().min(1).max(100),
  body: z.string().trim().min(1).max(1000),
  appPath: appPathSchema,
});

export type PushToken = z.infer<typeof pushTokenRequestSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification['type'];
