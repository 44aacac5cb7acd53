import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function getPullOutcome({ client }: TestUser): Promise<[status: number, code?: string]> {
  const { status, body } = await client.get('/sync');
  return body.error ? [status, body.error.code] : [status];
}

it('ends only the session that signs out', async () => {
  const secondDevice = await user.server.signIn({ email: user.email });

  await user.client.post('/auth/sign-out').expect(204);

  expect([await getPullOutcome(user), await getPullOutcome(secondDevice)]).toEqual([
    [401, 'unauthorized'],
    [200],
  ]);
});

it('ends a session after a year without use', async () => {
  user.server.clock.advance(366 * DAY_MS);

  expect(await getPullOutcome(user)).toEqual([401, 'unauthorized']);
});

it('extends a session that is in use', async () => {
  user.server.clock.advance(300 * DAY_MS);
  await getPullOutcome(user);
  user.server.clock.advance(300 * DAY_MS);

  expect(await getPullOutcome(user)).toEqual([200]);
});

it('answers account_deleted once deletion is requested', async () => {
  await user.server.pool.query('update users set deletion_requested_at = now()');

  expect(await getPullOutcome(user)).toEqual([401, 'account_deleted']);
});

it('still answers account_deleted after the account is purged', async () => {
  await user.server.pool.query('delete from users');

  expect(await getPullOutcome(user)).toEqual([401, 'account_deleted']);
});
