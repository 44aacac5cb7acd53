import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/database.ts';
import { composeGarmentPhoto } from '../../dev/demo/artwork/photos.ts';
import { startSmtpSink, type SmtpSink } from '../../dev/mail/smtpSink.ts';
import type { Environment } from '../../src/config.ts';
import { withConnection } from '../../src/database/connection.ts';
import { addPhoto, downloadImage, postMedia, pullRecord, pullRecords } from '../support/apiCalls.ts';
import { findFreePort, SERVER_DIRECTORY, startServerProcess } from '../support/serverProcess.ts';
import { createTestDatabaseUrl } from '../support/testDatabase.ts';
import type { TestClient } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const SLOW_TIMEOUT_MS = 180_000;

const runFile = promisify(execFile);

let directory: string;
let smtpSink: SmtpSink;
let environment: Environment;

/** Lays the directory out as `npm ci --omit=dev` would, so that an import of a dev dependency fails. */
async function installBuild(): Promise<void> {
  const compilerArguments = [
    '--project',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    join(directory, 'dist'),
  ];
  await runFile(process.execPath, ['node_modules/typescript/bin/tsc', ...compilerArguments], {
    cwd: SERVER_DIRECTORY,
  });
  await copyFile(join(SERVER_DIRECTORY, 'package.json'), join(directory, 'package.json'));

  const { dependencies } = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8'));
  const packagePaths = Object.keys(dependencies).map((name) => join('node_modules', name));
  for (const path of ['migrations', 'models', ...packagePaths]) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, path), join(directory, path));
  }
}

function runCommand(command: string, commandEnvironment: Environment) {
  return runFile(process.execPath, [join(directory, 'dist/main.js'), command], { env: commandEnvironment });
}

async function startServer(command: 'all' | 'api') {
  const port = await findFreePort();
  const serverEnvironment = { ...environment, PORT: String(port) };
  const serverProcess = await startServerProcess(
    [join(directory, 'dist/main.js'), command],
    serverEnvironment,
    directory,
  );
  onTestFinished(async () => void (await serverProcess.stop()));
  await serverProcess.waitForLogMessage('API listening');
  const url = `http://127.0.0.1:${port}`;
  return { url, serverProcess, client: supertest.agent(url) };
}

async function signIn(client: TestClient): Promise<{ client: TestClient; closetId: string }> {
  await client.post('/auth/email').send({ email: 'ada@example.com' }).expect(202);
  const token = smtpSink.emails.at(-1)!.text.match(/token=([\w-]+)/)![1];
  const { body } = await client.post('/auth/verify').send({ token, timeZone: 'UTC' }).expect(200);
  client.auth(body.sessionToken, { type: 'bearer' });
  const [closet] = await pullRecords({ client }, 'closet');
  return { client, closetId: closet!.id };
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'hemline-build-'));
  smtpSink = await startSmtpSink();
  const databaseUrl = createTestDatabaseUrl('production');
  environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL: 'https://hemline.test',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'hello@hemline.test',
    MEDIA_DIRECTORY: join(directory, 'media'),
  };
  await Promise.all([installBuild(), createDatabaseIfMissing(databaseUrl)]);
  await runCommand('migrate', { DATABASE_URL: databaseUrl });
}, SLOW_TIMEOUT_MS);

afterAll(async () => {
  await smtpSink.stop();
  await rm(directory, { recursive: true });
});

it('takes a photo to an item', { timeout: SLOW_TIMEOUT_MS }, async () => {
  const { client, serverProcess } = await startServer('all');
  await serverProcess.waitForLogMessage('Worker started');
  const user = await signIn(client);

  const { itemId } = await addPhoto(user, { photo: await composeGarmentPhoto('blue-shirt') });

  const findProcessedItem = async () => {
    const item = await pullRecord(user, 'item', itemId);
    return !item?.isProcessing && item;
  };
  const item = await waitUntil('the photo is processed', findProcessedItem, {
    timeoutMs: SLOW_TIMEOUT_MS,
    intervalMs: 250,
  });
  expect(item.status).toBe('review');
  expect((await downloadImage(user, item.cutoutImageKey!)).length).toBeGreaterThan(1000);
});

it('decodes HEIC', async () => {
  const user = await signIn((await startServer('api')).client);
  const file = await readFile(new URL('../media/fixtures/marker.heic', import.meta.url));

  expect((await postMedia(user, file)).status).toBe(200);
});

it('serves nothing under /dev', async () => {
  const { client } = await startServer('api');

  const responses = await Promise.all([
    client.get('/dev/mail'),
    client.get('/dev/mail.json'),
    client.get('/dev/push.json'),
    client.put('/dev/weather'),
    client.post('/dev/demo-sign-in'),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

it('finishes a request in flight on SIGTERM and exits with status 0', async () => {
  const { url, serverProcess } = await startServer('api');
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = sendHttpRequest(`${url}/auth/email`, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = serverProcess.stop();
  await serverProcess.waitForLogMessage('Shutting down');
  const [response] = await once(request.end('{"email":"bea@example.com"}'), 'response');

  expect([response.resume().statusCode, await exitCode]).toEqual([202, 0]);
});

it('keeps the worker running when the outcome of a job cannot be recorded', async () => {
  const databaseUrl = createTestDatabaseUrl('unrecorded');
  await createDatabaseIfMissing(databaseUrl);
  await runCommand('migrate', { DATABASE_URL: databaseUrl });
  await withConnection(databaseUrl, (client) =>
    client.query(`
      create function raise_error() returns trigger language plpgsql as 'begin raise exception ''refused''; end';
      create trigger reject_deletion before delete on graphile_worker._private_jobs
        for each row execute function raise_error();
      select graphile_worker.add_job('purge_deleted_accounts')`),
  );

  const workerEnvironment = { ...environment, DATABASE_URL: databaseUrl };
  const worker = await startServerProcess(
    [join(directory, 'dist/main.js'), 'worker'],
    workerEnvironment,
    directory,
  );
  onTestFinished(async () => void (await worker.stop()));
  await worker.waitForLogMessage('Unhandled rejection');

  expect(await worker.stop()).toBe(0);
});

it('refuses to start on a database that is not migrated', async () => {
  const databaseUrl = createTestDatabaseUrl('unmigrated');
  await createDatabaseIfMissing(databaseUrl);

  await expect(runCommand('api', { ...environment, DATABASE_URL: databaseUrl })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('npm run migrate'),
  });
});
