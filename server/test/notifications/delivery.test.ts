import { beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueNotification } from '../../src/notifications/delivery.ts';
import { enqueueProductNews } from '../../src/notifications/productNews.ts';
import type { Notification } from '../../src/notifications/schemas.ts';
import type { TestUser } from '../support/testServer.ts';
import { createNotificationServer, registerPushToken, setChannels } from './notificationFixtures.ts';

const NEWS = { title: 'Packing lists', body: 'Plan a trip from your closet.', appPath: 'closet' };
const REMINDER: Notification = { ...NEWS, type: 'weekly_outfit' };

let server: Awaited<ReturnType<typeof createNotificationServer>>;
let user: TestUser;

beforeEach(async () => {
  server = await createNotificationServer();
  user = await server.signIn();
  await registerPushToken(user, 'phone');
});

async function deliverReminder(): Promise<void> {
  await enqueueNotification(server.pool, user.id, REMINDER);
  await server.runAllJobs();
}

function listPushedTokens(): string[] {
  return server.pushSender.sentMessages.map((message) => message.token).sort();
}

describe('push tokens', () => {
  it('reach each of the user’s devices', async () => {
    await registerPushToken(await server.signIn({ email: user.email }), 'tablet');

    await deliverReminder();

    expect(listPushedTokens()).toEqual(['phone', 'tablet']);
  });

  it('are replaced when the device registers a new one', async () => {
    await registerPushToken(user, 'rotated');

    await deliverReminder();

    expect(listPushedTokens()).toEqual(['rotated']);
  });

  it('are removed at sign-out', async () => {
    await user.client.post('/auth/sign-out').expect(204);

    await deliverReminder();

    expect(listPushedTokens()).toEqual([]);
  });

  it('stop reaching a device on which another user has signed in', async () => {
    await registerPushToken(await server.signIn(), 'phone');

    await deliverReminder();

    expect(listPushedTokens()).toEqual([]);
  });

  it('are removed when the gateway reports them invalid', async () => {
    const send = vi.spyOn(server.pushSender, 'send').mockResolvedValue('invalid_token');

    await deliverReminder();
    await deliverReminder();

    expect(send).toHaveBeenCalledOnce();
  });

  it.each(['', 'a\0b', 'x'.repeat(1025)])('are refused when malformed (case %#)', async (token) => {
    const response = await user.client.put('/notifications/push-token').send({ token, platform: 'ios' });

    expect(response.status).toBe(400);
  });
});

describe('a failed send', () => {
  it('is retried without repeating the other channel', async () => {
    vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway is down'));

    await deliverReminder();

    expect([listPushedTokens().length, server.mailer.sentEmails.length]).toEqual([1, 1]);
  });

  it('does not delay another user’s email', async () => {
    const otherUser = await server.signIn();
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox is full'));
    await enqueueNotification(server.pool, user.id, REMINDER);
    await enqueueNotification(server.pool, otherUser.id, REMINDER);

    await server.runJobs();

    expect(server.mailer.sentEmails).toMatchObject([{ to: otherUser.email }]);
  });

  it('is not retried after the user turns the channel off', async () => {
    vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway is down'));
    await enqueueNotification(server.pool, user.id, REMINDER);
    await server.runJobs();

    await setChannels(user, 'weekly_outfit', { push: false });
    await server.runAllJobs();

    expect(listPushedTokens()).toEqual([]);
  });

  it('leaves no job behind after its last attempt', async () => {
    vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Gateway is down'));

    await deliverReminder();

    expect((await server.pool.query('select from graphile_worker.jobs')).rowCount).toBe(0);
  });
});

describe('product news', () => {
  it('is off by default', async () => {
    expect(await enqueueProductNews(server.pool, NEWS)).toBe(0);
  });

  it('reaches a subscriber on the enabled channel only', async () => {
    await setChannels(user, 'product_news', { email: true });

    await enqueueProductNews(server.pool, NEWS);
    await server.runJobs();

    expect(server.mailer.sentEmails).toMatchObject([{ to: user.email, subject: 'Packing lists' }]);
    expect(listPushedTokens()).toEqual([]);
  });
});
