import { beforeEach, describe, expect, it, vi } from 'vitest';
import { listRecords } from '../../src/sync/recordRepository.ts';
import { createTestServer, type TestServer } from '../support/testServer.ts';

const MINUTE_MS = 60_000;

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

function requestEmail(email = 'ada@example.com') {
  return server.anonymousClient.post('/auth/email').send({ email });
}

async function requestToken(email?: string): Promise<string> {
  await requestEmail(email).expect(202);
  return server.mailer.sentEmails.at(-1)!.text.match(/\/auth\/open\?token=([\w-]+)/)![1]!;
}

function verifyToken(token: string, preferences: object = {}) {
  return server.anonymousClient
    .post('/auth/verify')
    .send({ token, timeZone: 'Europe/Paris', ...preferences });
}

describe('POST /auth/email', () => {
  it('emails a link under PUBLIC_BASE_URL', async () => {
    const token = await requestToken();

    expect(server.mailer.sentEmails).toMatchObject([
      {
        to: 'ada@example.com',
        html: expect.stringContaining(`https://hemline.test/auth/open?token=${token}`),
      },
    ]);
  });

  it('stores the token only as a hash', async () => {
    const token = await requestToken();

    const { rows } = await server.pool.query('select * from sign_in_tokens');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it.each(['ada', 'ada@example.com\r\nBcc: eve@example.com', 'ada@example.com, eve@example.com'])(
    'refuses the address %j',
    async (email) => {
      expect((await requestEmail(email)).status).toBe(400);
    },
  );

  it('sends five of ten simultaneous requests for one address', async () => {
    await Promise.all(Array.from({ length: 10 }, () => requestEmail()));

    expect(server.mailer.sentEmails).toHaveLength(5);
  });

  it('tells a rate-limited address when it can ask again', async () => {
    server.clock.setTime('2027-01-15T10:00:00Z');
    for (let count = 0; count < 5; count++) await requestToken();

    const response = await requestEmail();

    expect(response.status).toBe(429);
    expect(response.body.error).toMatchObject({ code: 'rate_limited', resetsAt: '2027-01-15T10:15:00.000Z' });
  });

  it('accepts a rate-limited address again after 15 minutes', async () => {
    for (let count = 0; count < 5; count++) await requestToken();
    server.clock.advance(15 * MINUTE_MS);

    expect((await requestEmail()).status).toBe(202);
  });

  it('limits the emails per forwarded address behind a trusted proxy', async () => {
    server = await createTestServer({}, { SIGN_IN_EMAILS_PER_IP: '1', TRUSTED_PROXY_COUNT: '1' });
    await requestEmail('ada@example.com').set('X-Forwarded-For', '192.0.2.1');

    const sameClient = await requestEmail('bea@example.com').set('X-Forwarded-For', '192.0.2.1');
    const otherClient = await requestEmail('cy@example.com').set('X-Forwarded-For', '192.0.2.2');

    expect([sameClient.status, otherClient.status]).toEqual([429, 202]);
  });

  it('returns 503 when the mail server refuses, without counting toward the limit', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('Connection refused'));
    for (let count = 0; count < 5; count++) await requestEmail();

    const response = await requestEmail();

    expect([response.status, response.body.error.code]).toEqual([503, 'mail_unavailable']);
  });
});

describe('GET /auth/open', () => {
  it('links to the app', async () => {
    const response = await server.anonymousClient.get('/auth/open?token=abc');

    expect(response.text).toContain('href="hemline://sign-in?token=abc"');
  });

  it('leaves the link working after a mail scanner opens it', async () => {
    const token = await requestToken();
    await server.anonymousClient.get(`/auth/open?token=${token}`).expect(200);

    expect((await verifyToken(token)).status).toBe(200);
  });

  it('keeps markup in the token out of the page', async () => {
    const response = await server.anonymousClient.get('/auth/open').query({ token: '"><b>' });

    expect(response.text).not.toContain('<b>');
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with the device’s preferences', async () => {
    const { body } = await verifyToken(await requestToken(), { currency: 'EUR', units: 'F' });

    expect(body.user).toMatchObject({
      email: 'ada@example.com',
      timeZone: 'Europe/Paris',
      currency: 'EUR',
      units: 'F',
    });
  });

  it('creates an account in UTC when the request has no time zone', async () => {
    const { body } = await verifyToken(await requestToken(), { timeZone: undefined });

    expect(body.user.timeZone).toBe('UTC');
  });

  it('keeps the account’s time zone when the request has none', async () => {
    await verifyToken(await requestToken());

    const { body } = await verifyToken(await requestToken(), { timeZone: undefined });

    expect(body.user.timeZone).toBe('Europe/Paris');
  });

  it('creates "My Closet" on the first sign-in only', async () => {
    await verifyToken(await requestToken());
    const { body } = await verifyToken(await requestToken());

    expect(await listRecords(server.pool, body.user.id, 'closet')).toMatchObject([{ name: 'My Closet' }]);
  });

  it('creates a preference per notification type, with product news off', async () => {
    const { body } = await verifyToken(await requestToken());

    const preferences = await listRecords(server.pool, body.user.id, 'notificationPref');

    expect(Object.fromEntries(preferences.map(({ type, push, email }) => [type, push || email]))).toEqual({
      weekly_outfit: true,
      tryon_ready: true,
      product_news: false,
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const first = await verifyToken(await requestToken('ada@example.com'));
    const second = await verifyToken(await requestToken(' Ada@Example.com '));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('creates one account when two first links are opened at once', async () => {
    const tokens = [await requestToken(), await requestToken()];

    const [first, second] = await Promise.all(tokens.map((token) => verifyToken(token).expect(200)));

    expect(second!.body.user.id).toBe(first!.body.user.id);
  });

  it('accepts a token once', async () => {
    const token = await requestToken();

    const responses = await Promise.all([verifyToken(token), verifyToken(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('refuses a token after 15 minutes', async () => {
    const token = await requestToken();
    server.clock.advance(15 * MINUTE_MS);

    expect((await verifyToken(token)).body.error.code).toBe('link_expired');
  });

  it('refuses an unknown token', async () => {
    expect((await verifyToken('unknown')).body.error.code).toBe('link_expired');
  });
});
