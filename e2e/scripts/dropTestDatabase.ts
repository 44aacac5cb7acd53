import { Client, escapeIdentifier } from 'pg';
import { TEST_DATABASE_PREFIX } from '../support/environment';

async function dropTestDatabase(databaseUrl: URL): Promise<void> {
  const databaseName = databaseUrl.pathname.slice(1);
  if (!databaseName.startsWith(TEST_DATABASE_PREFIX)) {
    throw new Error(`DATABASE_URL names "${databaseName}"; expected the prefix "${TEST_DATABASE_PREFIX}"`);
  }
  const client = new Client(new URL('/postgres', databaseUrl).href + databaseUrl.search);
  await client.connect();
  await client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
  await client.end();
}

void dropTestDatabase(new URL(process.env.DATABASE_URL ?? ''));
