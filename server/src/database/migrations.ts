import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../startupError.ts';
import { withConnection } from './connection.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations and our own, and returns the names of ours that were pending. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return withConnection(databaseUrl, async (client) => {
    await runMigrations({ connectionString: databaseUrl });
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // A merged branch can add a migration that sorts before one that is already applied.
      checkOrder: false,
      log: () => undefined,
    });
    return migrations.map(({ name }) => name);
  });
}

export async function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await withConnection(databaseUrl, async (client) => {
    const table = await client.query(`select from pg_tables where tablename = 'migrations'`);
    if (table.rowCount === 0) return [];
    const { rows } = await client.query<{ name: string }>('select name from migrations');
    return rows.map(({ name }) => name);
  });
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new StartupError(`Pending migrations: ${pendingNames.join(', ')}\nRun "npm run migrate" first.`);
  }
}
