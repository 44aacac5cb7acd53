import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { dropDatabase, replaceDatabaseName, withMaintenanceConnection } from '../../dev/database.ts';
import { loadDevEnvironment } from '../../dev/environment.ts';
import { parseDatabaseUrl } from '../../src/config.ts';

declare module 'vitest' {
  interface ProvidedContext {
    databaseNamePrefix: string;
  }
}

/** Names this run's databases, and drops them when it ends. */
export default function setUpRun(project: TestProject): () => Promise<void> {
  const databaseUrl = parseDatabaseUrl(loadDevEnvironment());
  const databaseNamePrefix = `hemline_test_${randomBytes(4).toString('hex')}_`;
  project.provide('databaseNamePrefix', databaseNamePrefix);

  return async () => {
    const { rows } = await withMaintenanceConnection(databaseUrl, (client) =>
      client.query<{ name: string }>(
        'select datname as name from pg_database where starts_with(datname, $1)',
        [databaseNamePrefix],
      ),
    );
    await Promise.all(rows.map(({ name }) => dropDatabase(replaceDatabaseName(databaseUrl, name))));
  };
}
