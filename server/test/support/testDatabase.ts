import pg from 'pg';
import { inject } from 'vitest';
import { prepareDatabase, replaceDatabaseName } from '../../dev/database.ts';
import { loadDevEnvironment } from '../../dev/environment.ts';
import { parseDatabaseUrl } from '../../src/config.ts';

let preparation: Promise<void> | undefined;

/** The address of a database that is dropped when the run ends. It is not created here. */
export function createTestDatabaseUrl(nameSuffix: string): string {
  const databaseName = `${inject('databaseNamePrefix')}${nameSuffix}`;
  return replaceDatabaseName(parseDatabaseUrl(loadDevEnvironment()), databaseName);
}

/** Each Vitest worker has one database, so test files run in parallel without sharing rows or jobs. */
export async function getTestDatabaseUrl(): Promise<string> {
  const url = new URL(createTestDatabaseUrl(process.env.VITEST_POOL_ID ?? '1'));
  url.searchParams.set('options', '-c synchronous_commit=off');
  await (preparation ??= prepareDatabase(url.href));
  return url.href;
}

export async function listTableNames(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  return rows.map(({ name }) => name);
}

export async function deleteAllRows(pool: pg.Pool): Promise<void> {
  const tableNames = (await listTableNames(pool)).map(pg.escapeIdentifier);
  const statements = ['users', ...tableNames, 'graphile_worker._private_jobs'].map(
    (name) => `delete from ${name}`,
  );
  await pool.query(statements.join(';'));
}
