import pg from 'pg';
import { withConnection } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrations.ts';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Connects to the `postgres` database of the same server, from which others are created and dropped. */
export function withMaintenanceConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return withConnection(replaceDatabaseName(databaseUrl, 'postgres'), work);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const quotedName = getQuotedDatabaseName(databaseUrl);
  await withMaintenanceConnection(databaseUrl, async (client) => {
    const { rows } = await client.query<{ name: string }>('select datname as name from pg_database');
    if (rows.some(({ name }) => pg.escapeIdentifier(name) === quotedName)) return;
    await client.query(`create database ${quotedName} template template0 encoding 'UTF8'`);
  });
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceConnection(databaseUrl, (client) =>
    client.query(`drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`),
  );
}
