import type pg from 'pg';
import { withTransaction } from '../database/pool.ts';
import { enqueueNotification } from './delivery.ts';
import { listSubscriberIds } from './notificationRepository.ts';
import type { Notification } from './schemas.ts';

/** Enqueues for every subscriber or for none, so that a failed run can be repeated. Returns their count. */
export function enqueueProductNews(pool: pg.Pool, news: Omit<Notification, 'type'>): Promise<number> {
  return withTransaction(pool, async (client) => {
    const userIds = await listSubscriberIds(client, 'product_news');
    for (const userId of userIds) {
      await enqueueNotification(client, userId, { ...news, type: 'product_news' });
    }
    return userIds.length;
  });
}
