import { beforeEach, describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.ts';
import {
  composeWeeklyReminderJob,
  scheduleWeeklyRemindersJob,
} from '../../src/notifications/weeklyReminder.ts';
import { createUpsert, pushEdit } from '../support/apiCalls.ts';
import { createItem, createOutfit } from '../support/factories.ts';
import type { TestUser } from '../support/testServer.ts';
import { createNotificationServer, registerPushToken, setChannels } from './notificationFixtures.ts';

const SUNDAY_18_00_UTC = '2027-01-17T18:00:00Z';

let server: Awaited<ReturnType<typeof createNotificationServer>>;

beforeEach(async () => {
  server = await createNotificationServer();
  server.clock.setTime('2027-01-12T12:00:00Z');
});

async function createSubscriber(timeZone = 'UTC'): Promise<TestUser> {
  const user = await server.signIn({ timeZone });
  await registerPushToken(user);
  return user;
}

async function runSchedulerAt(time: string): Promise<void> {
  server.clock.setTime(time);
  await enqueueJob(server.pool, scheduleWeeklyRemindersJob, {});
  await server.runJobs();
}

function countDeliveries(): { pushCount: number; emailCount: number } {
  return { pushCount: server.pushSender.sentMessages.length, emailCount: server.mailer.sentEmails.length };
}

const NO_DELIVERY = { pushCount: 0, emailCount: 0 };
const ONE_PER_CHANNEL = { pushCount: 1, emailCount: 1 };

describe('the weekly reminder', () => {
  it('sends no push on Sunday when weekly_outfit push is off, and still sends the email', async () => {
    await setChannels(await createSubscriber(), 'weekly_outfit', { push: false });

    await runSchedulerAt(SUNDAY_18_00_UTC);

    expect(countDeliveries()).toEqual({ pushCount: 0, emailCount: 1 });
  });

  it('sends only the push when weekly_outfit email is off', async () => {
    await setChannels(await createSubscriber(), 'weekly_outfit', { email: false });

    await runSchedulerAt(SUNDAY_18_00_UTC);

    expect(countDeliveries()).toEqual({ pushCount: 1, emailCount: 0 });
  });

  it('names an outfit from the closet and links to the stylist', async () => {
    const user = await createSubscriber();
    await createOutfit(user);
    await createItem(user, { name: 'Brown boots', category: 'shoes', garmentType: 'boots' });

    await runSchedulerAt(SUNDAY_18_00_UTC);

    expect(server.pushSender.sentMessages).toMatchObject([
      { body: expect.stringMatching(/navy T-shirt.*blue jeans/i), url: 'hemline://stylist' },
    ]);
  });

  it('leads to the closet when the items make no outfit', async () => {
    await createSubscriber();

    await runSchedulerAt(SUNDAY_18_00_UTC);

    expect(server.pushSender.sentMessages).toMatchObject([{ url: 'hemline://closet' }]);
  });

  it.each([
    ['Asia/Kathmandu', '2027-01-17T12:14:59Z', '2027-01-17T12:15:00Z'],
    ['Pacific/Kiritimati', '2027-01-17T03:59:59Z', '2027-01-17T04:00:00Z'],
    ['America/Los_Angeles', '2027-01-18T01:59:59Z', '2027-01-18T02:00:00Z'],
    // Daylight saving time starts, then ends, on these Sundays.
    ['America/New_York', '2027-03-14T21:59:59Z', '2027-03-14T22:00:00Z'],
    ['Europe/Berlin', '2027-10-31T16:59:59Z', '2027-10-31T17:00:00Z'],
  ])('in %s is not due at %s and is due at %s', async (timeZone, earlyTime, dueTime) => {
    await createSubscriber(timeZone);

    await runSchedulerAt(earlyTime);
    const earlyCounts = countDeliveries();
    await runSchedulerAt(dueTime);

    expect([earlyCounts, countDeliveries()]).toEqual([NO_DELIVERY, ONE_PER_CHANNEL]);
  });

  it('goes out later that Sunday when the server was down at 18:00', async () => {
    await createSubscriber();

    await runSchedulerAt('2027-01-17T23:55:00Z');

    expect(countDeliveries()).toEqual(ONE_PER_CHANNEL);
  });

  it('is not sent on Monday evening', async () => {
    await createSubscriber();

    await runSchedulerAt('2027-01-18T18:00:00Z');

    expect(countDeliveries()).toEqual(NO_DELIVERY);
  });

  it('goes out once when the scheduler runs again that evening', async () => {
    await createSubscriber();

    await runSchedulerAt(SUNDAY_18_00_UTC);
    await runSchedulerAt('2027-01-17T18:05:00Z');

    expect(countDeliveries()).toEqual(ONE_PER_CHANNEL);
  });

  it('goes out once when two workers compose it at the same time', async () => {
    const payload = { userId: (await createSubscriber()).id, date: '2027-01-17' };
    const composeReminder = () =>
      composeWeeklyReminderJob.run(server.dependencies, payload, { isLastAttempt: false });

    await Promise.all([composeReminder(), composeReminder()]);
    await server.runJobs();

    expect(countDeliveries()).toEqual(ONE_PER_CHANNEL);
  });

  it('goes out once to a user who travels west that Sunday', async () => {
    const user = await createSubscriber();
    await runSchedulerAt(SUNDAY_18_00_UTC);

    await pushEdit(user, createUpsert('user', user.id, { timeZone: 'America/New_York' }, server.clock.now()));
    await runSchedulerAt('2027-01-17T23:00:00Z');

    expect(countDeliveries()).toEqual(ONE_PER_CHANNEL);
  });

  it('goes out again the next Sunday', async () => {
    await createSubscriber();

    await runSchedulerAt(SUNDAY_18_00_UTC);
    await runSchedulerAt('2027-01-24T18:00:00Z');

    expect(countDeliveries()).toEqual({ pushCount: 2, emailCount: 2 });
  });

  it('skips a user who signed up after 18:00 that Sunday', async () => {
    server.clock.setTime('2027-01-17T20:00:00Z');
    await createSubscriber();

    await runSchedulerAt('2027-01-17T20:05:00Z');

    expect(countDeliveries()).toEqual(NO_DELIVERY);
  });
});
