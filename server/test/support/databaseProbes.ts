import pg from 'pg';
import { vi } from 'vitest';
import { pool } from './testServer.js';

const LOCK_WAIT_TIMEOUT_MS = 30_000;

const BLOCKED_CONNECTIONS_SQL = `pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Resolves when `connectionCount` connections to the test database are waiting for a lock. */
export async function waitForBlockedConnections(connectionCount = 1) {
  await vi.waitUntil(async () => {
    const { rowCount } = await pool.query(`SELECT FROM ${BLOCKED_CONNECTIONS_SQL}`);
    return rowCount >= connectionCount;
  }, LOCK_WAIT_TIMEOUT_MS);
}

/** Waits until a connection is blocked on a lock, then terminates its backend. */
export async function terminateBlockedConnection() {
  await waitForBlockedConnections();
  await pool.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_CONNECTIONS_SQL}`);
}

/** Counts the SQL statements that `action` executes. */
export async function countStatements(action) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}
