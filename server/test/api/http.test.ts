import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createTestServer, createTestUser } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

describe('GET /health', () => {
  it('answers 503 when the database does not', async () => {
    const server = await createTestServer();
    vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection refused'));

    expect((await server.anonymousClient.get('/health')).status).toBe(503);
  });

  it('answers 200 again after PostgreSQL closes every connection', async () => {
    const { pool, anonymousClient } = await createTestServer();
    await Promise.all([anonymousClient.get('/health'), anonymousClient.get('/health')]);
    const termination = pool.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = user',
    );
    await expect(termination).rejects.toThrow('terminating connection');

    await waitUntil('the API is healthy', async () => (await anonymousClient.get('/health')).ok);
  });
});

it('sends security headers', async () => {
  const { headers } = await (await createTestServer()).anonymousClient.get('/auth/open?token=token');

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'none'"),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

it('keeps the cause of a server error out of the response', async () => {
  const user = await createTestUser();
  vi.spyOn(user.server.pool, 'query').mockRejectedValueOnce(new Error('relation "sessions" is broken'));

  const response = await user.client.get('/sync');

  expect([response.status, response.body]).toEqual([
    500,
    { error: { code: 'internal_error', message: 'The request failed on the server' } },
  ]);
});

it('logs requests without their tokens', async () => {
  const lines: string[] = [];
  const user = await createTestUser({ logger: createLogger('debug', { write: (line) => lines.push(line) }) });
  const token = 'secret-token-0123456789'.slice(0, 22);

  await user.client.get(`/auth/open?token=${token}`);
  await user.client.get(`/s/${token}`);
  await user.client.get(`/unknown/${token}`);
  await user.client.post('/auth/verify').type('json').send(`{"token":"${token}"`);

  await waitUntil('every request is logged', () => lines.length >= 4);
  expect(lines.join()).toContain('/s/:token');
  expect(lines.filter((line) => line.includes(token) || line.includes(user.sessionToken))).toEqual([]);
});
