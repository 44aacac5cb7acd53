import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createAppDependencies, type AppDependencies } from '../src/dependencies.ts';
import { findFreePort, startServerProcess, type ServerProcess } from '../test/support/serverProcess.ts';
import { startPostgresCluster, type PostgresCluster } from './postgresCluster.ts';
import { mountSmallDisk, type SmallDisk } from './smallDisk.ts';

type Command = 'api' | 'worker';

export type Deployment = {
  url: string;
  dependencies: AppDependencies;
  cluster: PostgresCluster;
  disk: SmallDisk;
  startProcess(command: Command): Promise<ServerProcess>;
};

const READY_MESSAGES = { api: 'API listening', worker: 'Worker started' };

/** Runs `work` with the production entry, a PostgreSQL cluster and a media disk that exist only for it. */
export async function withDeployment(work: (deployment: Deployment) => Promise<void>): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'hemline-faults-'));
  const cleanupSteps: (() => Promise<unknown>)[] = [() => rm(directory, { recursive: true })];
  try {
    await chmod(directory, 0o755);
    const disk = await mountSmallDisk(join(directory, 'media'));
    cleanupSteps.push(() => disk.unmount());
    const cluster = await startPostgresCluster(join(directory, 'postgres'));
    cleanupSteps.push(() => cluster.crash());
    await migrateDatabase(cluster.url);

    const port = await findFreePort();
    const environment = {
      DATABASE_URL: cluster.url,
      PORT: String(port),
      PUBLIC_BASE_URL: `http://127.0.0.1:${port}`,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@hemline.test',
      MEDIA_DIRECTORY: join(directory, 'media'),
    };
    const dependencies = createAppDependencies(parseConfig({ ...environment, LOG_LEVEL: 'silent' }));
    cleanupSteps.push(() => dependencies.pool.end());

    async function startProcess(command: Command): Promise<ServerProcess> {
      const serverProcess = await startServerProcess(
        ['--import', 'tsx', 'src/main.ts', command],
        environment,
        directory,
      );
      cleanupSteps.push(() => serverProcess.stop('SIGKILL'));
      await serverProcess.waitForLogMessage(READY_MESSAGES[command]);
      return serverProcess;
    }

    await work({ url: environment.PUBLIC_BASE_URL, dependencies, cluster, disk, startProcess });
  } finally {
    for (const cleanUp of cleanupSteps.reverse()) await cleanUp();
  }
}
