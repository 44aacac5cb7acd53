import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/config.ts';
import { startHttpServer } from '../../src/process/httpServer.ts';
import { waitUntil } from './waitUntil.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export type ServerProcess = {
  pid: number;
  readLog(): Promise<string>;
  /** Resolves to the id of the process, this one or its worker, that logs `message`. */
  waitForLogMessage(message: string): Promise<number>;
  hasExited(): boolean;
  /** Resolves to the exit code, or to null when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => undefined, 0);
  await server.stop();
  return server.port;
}

/** Runs Node with `nodeArguments` in the server directory. Its output goes to a file in `logDirectory`. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment,
  logDirectory: string,
): Promise<ServerProcess> {
  const logPath = join(logDirectory, `${randomUUID()}.log`);
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  const readLog = (): Promise<string> => readFile(logPath, 'utf8');
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;
  return {
    pid: child.pid!,
    readLog,
    hasExited,
    waitForLogMessage: (message) =>
      waitUntil(`the server logs "${message}"`, async () => {
        const log = await readLog();
        const line = log.split('\n').find((line) => line.includes(`"msg":"${message}"`));
        if (!line && hasExited()) throw new Error(`The server exited:\n${log}`);
        return line ? Number(JSON.parse(line).pid) : null;
      }),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
