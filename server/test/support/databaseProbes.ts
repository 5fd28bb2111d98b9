import pg from 'pg';
import { vi } from 'vitest';
import { pool } from './testServer.js';

const LOCK_WAIT_TIMEOUT_MS = 30_000;

/** Resolves when `connectionCount` connections to the test database are waiting for a lock. */
export async function waitForBlockedConnections(connectionCount = 1) {
  await vi.waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= connectionCount;
  }, LOCK_WAIT_TIMEOUT_MS);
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
