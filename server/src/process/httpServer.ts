import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { StartupError } from '../startupError.ts';

/** Above the usual 60 s of proxies, which otherwise reuse a connection just as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export type HttpServer = {
  port: number;
  /** Stops accepting connections and waits for the requests in flight. */
  stop(): Promise<void>;
};

/** Port 0 takes a free port. Without `host`, the server listens on every interface. */
export async function startHttpServer(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on port ${port}: ${error.message}\nSet PORT to another port.`);
  });
  const address = server.address();

  return {
    port: typeof address === 'object' && address ? address.port : port,
    async stop() {
      // A kept-alive connection that is busy now would otherwise stay open after its response.
      const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheckTimer);
    },
  };
}
