import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

const CONNECTION_TIMEOUT_MS = 5000;

/** Without TCP keep-alive, a query waits forever for a database host that has disappeared. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // Every date column holds a weekId. By default pg would parse it as midnight in the host's zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener.
  // The pool listens only while a client is idle.
  pool.on('error', (error) =>
    logger.warn({ reason: error.message }, 'idle database connection failed'),
  );
  pool.on('connect', (client) => {
    client.on('error', (error) =>
      logger.debug({ reason: error.message }, 'database connection failed'),
    );
  });
  return pool;
}
