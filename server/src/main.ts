import { createApp } from './app.ts';
import { parseConfig, parseDatabaseUrl, type Config } from './config.ts';
import { assertDatabaseIsMigrated, migrateDatabase } from './database/migrations.ts';
import { createAppDependencies } from './dependencies.ts';
import { startHttpServer } from './process/httpServer.ts';
import { stopOnShutdown } from './process/shutdown.ts';
import { forkWorker, runWorker } from './process/workerProcess.ts';
import { runMain, StartupError } from './startupError.ts';

async function loadConfig(): Promise<Config> {
  const config = parseConfig(process.env);
  await assertDatabaseIsMigrated(config.databaseUrl);
  return config;
}

async function runApi({ withWorker }: { withWorker: boolean }): Promise<void> {
  const dependencies = createAppDependencies(await loadConfig());
  const { config, logger, pool } = dependencies;
  const server = await startHttpServer(createApp(dependencies), config.port);
  const worker = withWorker ? forkWorker(import.meta.url, process.env, logger) : null;
  stopOnShutdown(logger, async () => {
    await Promise.all([server.stop(), worker?.stop()]);
    await pool.end();
  });
  logger.info({ port: server.port }, 'API listening');
}

async function runProductionWorker(): Promise<void> {
  const dependencies = createAppDependencies(await loadConfig());
  // Imported here, so that the API process never loads the ONNX runtime.
  const { loadImageModels } = await import('./analysis/imageModels.ts');
  await runWorker({ ...dependencies, ...(await loadImageModels(dependencies.config.cutoutModelPath)) });
}

async function runMigrations(): Promise<void> {
  const names = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
}

await runMain(() => {
  const command = process.argv[2] ?? 'all';
  switch (command) {
    case 'all':
      return runApi({ withWorker: true });
    case 'api':
      return runApi({ withWorker: false });
    case 'worker':
      return runProductionWorker();
    case 'migrate':
      return runMigrations();
    default:
      throw new StartupError(`Unknown command "${command}"; expected all, api, worker or migrate`);
  }
});
