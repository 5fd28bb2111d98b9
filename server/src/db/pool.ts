import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

/** 0 disables a timeout. */
export interface DatabaseTimeouts {
  /** PostgreSQL ends a session that stalls inside a transaction, which releases its locks. */
  stalledTransactionMs: number;
  /** PostgreSQL cancels a statement. Longer than stalledTransactionMs, as it includes lock waits. */
  statementMs: number;
  /** pg stops waiting for a database that does not answer. Longer than statementMs. */
  responseMs: number;
}

export const DEFAULT_TIMEOUTS: DatabaseTimeouts = {
  stalledTransactionMs: 20_000,
  statementMs: 60_000,
  responseMs: 65_000,
};

const CONNECTION_TIMEOUT_MS = 5000;

/** TCP keep-alive detects a database host that has disappeared before responseMs elapses. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  timeouts: DatabaseTimeouts = DEFAULT_TIMEOUTS,
): pg.Pool {
  const types = new pg.TypeOverrides();
  // Every date column holds a weekId. By default pg would parse it as midnight in the host's zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Idle connections stay open, so that they keep their prepared statements' plans.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: timeouts.stalledTransactionMs,
    options: [
      // A session that is blocked while sending a large result is not idle.
      `-c tcp_user_timeout=${timeouts.stalledTransactionMs}`,
      // The queries are index lookups, for which JIT compilation costs more time than it saves.
      '-c jit=off',
    ].join(' '),
    statement_timeout: timeouts.statementMs,
    query_timeout: timeouts.responseMs,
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
