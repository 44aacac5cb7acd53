import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { findFreePort } from './serverProcess.ts';

const DEFAULT_POSTGRES_PORT = 5432;

export type DatabaseProxy = {
  url: string;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop(): void;
  start(): Promise<void>;
};

/** Forwards a free port to the database, so that a test can cause an outage. It stops when the test ends. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const port = await findFreePort();
  const sockets: Socket[] = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    pipeline(socket, upstream, socket, () => undefined);
  });

  const proxy: DatabaseProxy = {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stop() {
      server.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    async start() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
  await proxy.start();
  onTestFinished(() => proxy.stop());
  return proxy;
}
