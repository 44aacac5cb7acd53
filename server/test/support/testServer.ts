import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import type pg from 'pg';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createFakeClock, type FakeClock } from '../../dev/fakes/fakeClock.ts';
import { createFakeImageModels } from '../../dev/fakes/fakeImageModels.ts';
import { createFakeMailer, type FakeMailer } from '../../dev/fakes/fakeMailer.ts';
import { createFakePushSender } from '../../dev/fakes/fakePushSender.ts';
import { createFakeStylist } from '../../dev/fakes/fakeStylist.ts';
import { createFakeWeatherProvider } from '../../dev/fakes/fakeWeatherProvider.ts';
import { createApp } from '../../src/app.ts';
import { createSession } from '../../src/auth/sessionRepository.ts';
import { findOrCreateUser, type NewUser } from '../../src/auth/users.ts';
import { parseConfig, type Environment } from '../../src/config.ts';
import { withTransaction } from '../../src/database/pool.ts';
import { createAppDependencies, type WorkerDependencies } from '../../src/dependencies.ts';
import { ALL_JOBS } from '../../src/jobs/allJobs.ts';
import { createQueueLogger, createTaskList } from '../../src/jobs/taskList.ts';
import { createLogger } from '../../src/logger.ts';
import { startHttpServer } from '../../src/process/httpServer.ts';
import { listRecords } from '../../src/sync/recordRepository.ts';
import { deleteAllRows, getTestDatabaseUrl } from './testDatabase.ts';

export type TestClient = ReturnType<typeof supertest.agent>;

export type TestUser = {
  server: TestServer;
  id: string;
  email: string;
  /** The id of "My Closet". */
  closetId: string;
  sessionToken: string;
  /** Sends the session token with every request. */
  client: TestClient;
};

export type TestServer = {
  url: string;
  dependencies: WorkerDependencies;
  pool: pg.Pool;
  clock: FakeClock;
  mailer: FakeMailer;
  mediaDirectory: string;
  anonymousClient: TestClient;
  /** Creates an account, or for a known address a second session. */
  signIn(newUser?: Partial<NewUser>): Promise<TestUser>;
  /** Runs the jobs that are due, and those that they enqueue. */
  runJobs(): Promise<void>;
  /** Also runs delayed jobs and retries, until every job has succeeded or used all its attempts. */
  runAllJobs(): Promise<void>;
};

export const TEST_PUBLIC_BASE_URL = 'https://hemline.test';

async function runDueJobs(dependencies: WorkerDependencies): Promise<void> {
  await runOnce({
    connectionString: dependencies.config.databaseUrl,
    taskList: createTaskList(dependencies, ALL_JOBS),
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
  });
}

async function makePendingJobsDue(pool: pg.Pool): Promise<boolean> {
  const { rows } = await pool.query(
    `select from graphile_worker.reschedule_jobs(
       array(select id from graphile_worker.jobs where attempts < max_attempts), run_at => now())`,
  );
  return rows.length > 0;
}

async function signIn(server: TestServer, newUser: Partial<NewUser> = {}): Promise<TestUser> {
  const { pool, clock, url } = server;
  const { id, email } = await withTransaction(pool, (client) =>
    findOrCreateUser(
      client,
      { email: `${randomUUID()}@example.com`, timeZone: 'UTC', ...newUser },
      clock.now(),
    ),
  );
  const sessionToken = await createSession(pool, id, clock.now());
  const [closet] = await listRecords(pool, id, 'closet');
  const client = supertest.agent(url).auth(sessionToken, { type: 'bearer' });
  return { server, id, email, closetId: closet!.id, sessionToken, client };
}

/**
 * Starts the API on an empty database, with fakes for everything outside PostgreSQL and the media directory.
 * Call it in a test or in `beforeEach`; it stops when the test ends.
 */
export async function createTestServer(
  overrides: Partial<WorkerDependencies> = {},
  environment: Environment = {},
): Promise<TestServer> {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'hemline-media-'));
  const config = parseConfig({
    DATABASE_URL: await getTestDatabaseUrl(),
    PUBLIC_BASE_URL: TEST_PUBLIC_BASE_URL,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@hemline.test',
    MEDIA_DIRECTORY: mediaDirectory,
    ...environment,
  });
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const dependencies: WorkerDependencies = {
    // Vitest prints the console output of failed tests only.
    ...createAppDependencies(config, createLogger('error', { write: console.error })),
    ...createFakeImageModels(),
    clock,
    mailer,
    weatherProvider: createFakeWeatherProvider(),
    stylist: createFakeStylist(),
    pushSender: createFakePushSender(),
    ...overrides,
  };
  const { pool } = dependencies;
  const httpServer = await startHttpServer(createApp(dependencies), 0, '127.0.0.1');
  onTestFinished(async () => {
    await httpServer.stop();
    await deleteAllRows(pool);
    await Promise.all([pool.end(), rm(mediaDirectory, { recursive: true })]);
  });

  const url = `http://127.0.0.1:${httpServer.port}`;
  const server: TestServer = {
    url,
    dependencies,
    pool,
    clock,
    mailer,
    mediaDirectory,
    anonymousClient: supertest.agent(url),
    signIn: (newUser) => signIn(server, newUser),
    runJobs: () => runDueJobs(dependencies),
    async runAllJobs() {
      while (await makePendingJobsDue(pool)) await runDueJobs(dependencies);
    },
  };
  return server;
}

/** A signed-in user on a new test server. */
export async function createTestUser(overrides: Partial<WorkerDependencies> = {}): Promise<TestUser> {
  return (await createTestServer(overrides)).signIn();
}
