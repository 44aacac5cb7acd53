import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { enqueueNotification } from '../../src/notifications/delivery.ts';
import { createUpsert, pullRecords, pushEdit } from '../support/apiCalls.ts';
import {
  createTestServer,
  createTestUser,
  TEST_PUBLIC_BASE_URL,
  type TestUser,
} from '../support/testServer.ts';

async function sendReminderEmail(body = 'Try the navy T-shirt.') {
  const user = await createTestUser();
  const { pool, mailer, anonymousClient } = user.server;
  await enqueueNotification(pool, user.id, {
    type: 'weekly_outfit',
    title: 'Monday',
    body,
    appPath: 'stylist',
  });
  await user.server.runJobs();

  const email = mailer.sentEmails[0]!;
  const [openPath, unsubscribePath] = email.text
    .split('\n')
    .filter((line) => line.startsWith(TEST_PUBLIC_BASE_URL))
    .map((url) => url.slice(TEST_PUBLIC_BASE_URL.length));
  return { user, email, anonymousClient, openPath: openPath!, unsubscribePath: unsubscribePath! };
}

async function getWeeklyPref(user: TestUser) {
  return (await pullRecords(user, 'notificationPref')).find((pref) => pref.type === 'weekly_outfit');
}

describe('a notification email', () => {
  it('shows markup in an item’s name as text', async () => {
    const { email } = await sendReminderEmail('Try the <b>bold</b> shirt.');

    expect(email.html).toContain('&lt;b&gt;bold&lt;/b&gt;');
  });

  it('links to a page that opens the screen in the app', async () => {
    const { anonymousClient, openPath } = await sendReminderEmail();

    const response = await anonymousClient.get(openPath);

    expect(response.text).toContain('href="hemline://stylist"');
  });

  it('offers one-click unsubscribe to mail clients', async () => {
    const { email, unsubscribePath } = await sendReminderEmail();

    expect(email.headers).toEqual({
      'List-Unsubscribe': `<${TEST_PUBLIC_BASE_URL}${unsubscribePath}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
  });
});

describe('the unsubscribe link', () => {
  it('changes nothing when a mail scanner opens it', async () => {
    const { user, anonymousClient, unsubscribePath } = await sendReminderEmail();

    await anonymousClient.get(unsubscribePath).expect(200);

    expect(await getWeeklyPref(user)).toMatchObject({ email: true });
  });

  it('turns off that type’s email and leaves its push on', async () => {
    const { user, anonymousClient, unsubscribePath } = await sendReminderEmail();

    await anonymousClient.post(unsubscribePath).type('form').send('List-Unsubscribe=One-Click').expect(200);

    expect(await getWeeklyPref(user)).toMatchObject({ email: false, push: true });
  });

  it('is not undone by an earlier edit that arrives later', async () => {
    const { user, anonymousClient, unsubscribePath } = await sendReminderEmail();
    const { id } = (await getWeeklyPref(user))!;
    await anonymousClient.post(unsubscribePath).expect(200);

    await pushEdit(user, createUpsert('notificationPref', id, { email: true }, '2020-01-01T00:00:00Z'));

    expect(await getWeeklyPref(user)).toMatchObject({ email: false });
  });

  it('shows "Link expired" for a truncated token', async () => {
    const { anonymousClient, unsubscribePath } = await sendReminderEmail();

    const response = await anonymousClient.get(unsubscribePath.slice(0, -5)).expect(410);

    expect(response.text).toContain('Link expired');
  });

  it('shows "Link expired" for an unknown token', async () => {
    const { anonymousClient } = await createTestServer();

    const response = await anonymousClient.post('/notifications/unsubscribe').query({ token: randomUUID() });

    expect(response.text).toContain('Link expired');
  });
});

describe('the page that opens the app', () => {
  it('refuses a path that could carry a sign-in token', async () => {
    const { anonymousClient } = await createTestServer();

    const response = await anonymousClient.get('/notifications/open').query({ path: 'sign-in?token=abc' });

    expect(response.status).toBe(400);
  });
});
