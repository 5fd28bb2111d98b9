import type { Dependencies } from '../dependencies.js';
import { deleteExpiredNonces } from './nonceQueries.js';
import { deleteExpiredSessions } from './sessionQueries.js';

export async function deleteExpiredAuthRecords({
  pool,
  clock,
}: Pick<Dependencies, 'pool' | 'clock'>): Promise<void> {
  const now = clock.getNow();
  await deleteExpiredSessions(pool, now);
  await deleteExpiredNonces(pool, now);
}
