import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
// By default a date becomes a Date at the server's local midnight, and a bigint becomes a string.
types.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // Without both listeners, a connection that PostgreSQL closes would end the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection closed'));
  });
  return pool;
}

export async function withTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is discarded instead of being returned to the pool.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** The row of a statement that always returns one, such as an aggregate. */
export function getOnlyRow<Row extends pg.QueryResultRow>({ rows }: pg.QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Query returned ${rows.length} rows; expected 1`);
  return row;
}
