import type { Pool, PoolClient } from 'pg';
import { isDatabaseOutageError } from './outageErrors.js';

export async function runInTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // In an outage, ROLLBACK could wait for a second timeout. Closing the connection also rolls back.
    isConnectionBroken = isDatabaseOutageError(error);
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
