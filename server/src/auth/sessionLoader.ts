import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { findSessions, type Session } from './sessionQueries.js';

export type SessionLoader = DataLoader<string, Session | undefined>;

/**
 * Loads a session by its token hash. Requests that arrive in the same iteration of the event loop
 * share one statement. Nothing is cached, so a sign-out takes effect on the next request.
 */
export function createSessionLoader(pool: Pool): SessionLoader {
  return new DataLoader((tokenHashes) => findSessions(pool, tokenHashes), {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
}
