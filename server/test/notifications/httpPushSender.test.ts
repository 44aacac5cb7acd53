import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import {
  createHttpPushSender,
  createPushSender,
  type PushMessage,
} from '../../src/notifications/pushSender.ts';

const MESSAGE: PushMessage = {
  token: 'token-1',
  platform: 'android',
  title: 'Monday',
  body: 'Try the café jacket.',
  url: 'hemline://stylist',
};

async function startGateway(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  // A server that listens on a TCP port has an AddressInfo, not a pipe name.
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
}

describe('the HTTP push sender', () => {
  it('posts the message as JSON', async () => {
    const bodies: unknown[] = [];
    const url = await startGateway((request, response) => {
      void json(request).then((body) => {
        bodies.push(body);
        response.end();
      });
    });

    expect(await createHttpPushSender(url).send(MESSAGE)).toBe('sent');
    expect(bodies).toEqual([MESSAGE]);
  });

  it('reports status 410 as an invalid token', async () => {
    const url = await startGateway((_request, response) => response.writeHead(410).end());

    expect(await createHttpPushSender(url).send(MESSAGE)).toBe('invalid_token');
  });

  it('rejects with the status of a failed request', async () => {
    const url = await startGateway((_request, response) => response.writeHead(503).end('<html>'));

    await expect(createHttpPushSender(url).send(MESSAGE)).rejects.toThrow('status 503');
  });

  it('rejects when the gateway does not answer before the timeout', async () => {
    const url = await startGateway(() => {});

    await expect(createHttpPushSender(url, 50).send(MESSAGE)).rejects.toThrow('timeout');
  });

  it('rejects an answer that is not HTTP', async () => {
    const url = await startGateway((request) => request.socket.end('garbage'));

    await expect(createHttpPushSender(url).send(MESSAGE)).rejects.toThrow('fetch failed');
  });

  it('rejects a redirect', async () => {
    const url = await startGateway((request, response) =>
      response.writeHead(request.method === 'POST' ? 302 : 200, { Location: '/login' }).end(),
    );

    await expect(createHttpPushSender(url).send(MESSAGE)).rejects.toThrow('fetch failed');
  });
});

it('logs that push is off when no gateway is set', () => {
  const lines: string[] = [];

  createPushSender(undefined, createLogger('warn', { write: (line) => lines.push(line) }));

  expect(lines).toEqual([expect.stringContaining('PUSH_GATEWAY_URL is not set')]);
});
