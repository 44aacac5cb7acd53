import { beforeEach, expect, it } from 'vitest';
import {
  getNextLocalMidnight,
  getQuotaStatus,
  releaseQuota,
  reserveQuota,
  type DailyQuota,
} from '../../src/quotas/dailyQuota.ts';
import { withUserLock, type UserTransaction } from '../../src/sync/userTransaction.ts';
import { createUpsert, pushEdit } from '../support/apiCalls.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const QUOTA: DailyQuota = { name: 'test', limit: 2, errorCode: 'rate_limited' };
const NOON = new Date('2027-01-15T12:00:00Z');

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
  user.server.clock.setTime(NOON);
});

function runLocked<Result>(work: (transaction: UserTransaction) => Promise<Result>): Promise<Result> {
  return withUserLock(user.server.dependencies, user.id, work);
}

const reserve = () => runLocked((transaction) => reserveQuota(transaction, QUOTA));
const getStatus = () => runLocked((transaction) => getQuotaStatus(transaction, QUOTA));

it.each([
  ['Asia/Kathmandu', '2027-01-15T12:00:00Z', '2027-01-15T18:15:00Z'],
  ['America/Los_Angeles', '2027-01-16T07:30:00Z', '2027-01-16T08:00:00Z'],
  ['Pacific/Auckland', '2027-01-15T11:30:00Z', '2027-01-16T11:00:00Z'],
  ['America/New_York', '2027-03-14T05:30:00Z', '2027-03-15T04:00:00Z'],
  ['America/Santiago', '2026-09-05T16:00:00Z', '2026-09-06T04:00:00Z'],
])('finds the next midnight in %s after %s', (timeZone, now, expected) => {
  expect(getNextLocalMidnight(new Date(now), timeZone)).toEqual(new Date(expected));
});

it('grants exactly the limit to simultaneous requests', async () => {
  const results = await Promise.allSettled(Array.from({ length: 6 }, reserve));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(QUOTA.limit);
});

it('resets at local midnight', async () => {
  const { resetsAt } = await reserve();

  user.server.clock.setTime(resetsAt);

  expect((await getStatus()).remainingCount).toBe(2);
});

it('does not reset when the user moves to a zone where it is already tomorrow', async () => {
  const statusBeforeMove = await reserve();

  await pushEdit(user, createUpsert('user', user.id, { timeZone: 'Pacific/Auckland' }));

  expect(await getStatus()).toEqual(statusBeforeMove);
});

it('does not credit yesterday’s released use to today', async () => {
  user.server.clock.setTime((await reserve()).resetsAt);
  await reserve();

  await runLocked((transaction) => releaseQuota(transaction, QUOTA, NOON));

  expect((await getStatus()).remainingCount).toBe(1);
});

it('returns a use whose request read the clock before the day’s first use', async () => {
  user.server.clock.advance(5);
  await reserve();
  user.server.clock.setTime(NOON);
  await reserve();

  await runLocked((transaction) => releaseQuota(transaction, QUOTA, NOON));

  expect((await getStatus()).remainingCount).toBe(1);
});
