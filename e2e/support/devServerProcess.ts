import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import { readServerEnvironment } from '../../dev/serverEnvironment';
import { PREVIEW_URL, SERVER_PORT, SERVER_URL } from './environment';

export type AiImplementation = 'fake' | 'real';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MEDIA_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', `media-${SERVER_PORT}`);
const DATABASE_NAME = `hemline_e2e_${SERVER_PORT}`;
const HEALTH_POLL_INTERVAL_MS = 200;

/** Names another database on the developer's PostgreSQL server. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readServerEnvironment().DATABASE_URL ?? '');
  url.pathname = databaseName;
  return url.href;
}

async function deleteServerData(): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`drop database if exists ${DATABASE_NAME} with (force)`);
  await client.end();
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
}

function isServerHealthy(): Promise<boolean> {
  return fetch(`${SERVER_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the API and the worker on an empty database. Returns the function that stops them. */
export async function startDevServerProcess(
  aiImplementation: AiImplementation,
): Promise<() => Promise<void>> {
  await deleteServerData();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      PORT: String(SERVER_PORT),
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      MEDIA_DIRECTORY,
      AI_IMPLEMENTATION: aiImplementation,
      PUBLIC_BASE_URL: SERVER_URL,
      APP_LINK_URL: `${PREVIEW_URL}/`,
      // These override server/.env and select the dev stand-ins, so that a test never reaches a real service.
      SMTP_URL: 'smtp://mail.invalid',
      PUSH_GATEWAY_URL: `${SERVER_URL}/dev/push`,
      WEATHER_URL: '',
      S3_BUCKET: '',
    },
  });
  const exited = once(child, 'exit');

  while (!(await isServerHealthy())) {
    if (child.exitCode !== null) throw new Error(`The dev server exited with status ${child.exitCode}`);
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  return async () => {
    child.kill();
    await exited;
    await deleteServerData();
  };
}
