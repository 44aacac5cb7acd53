import pg from 'pg';
import { StartupError } from '../startupError.ts';

const CONNECTION_TIMEOUT_MS = 5000;

function describeError(error: unknown): string {
  const firstError: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return firstError instanceof Error ? firstError.message : String(firstError);
}

/** Runs start-up work on a connection of its own, and explains a failure to connect. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${describeError(error)}\n` +
        'Start PostgreSQL, or set DATABASE_URL to its address, for example ' +
        'postgres://user:password@localhost:5432/hemline',
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
