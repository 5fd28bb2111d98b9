import type { Pool } from 'pg';
import type { Clock } from '../src/clock.js';

/** The system time plus an offset. The offset is stored, so it survives a restart. */
export interface DevClock extends Clock {
  /** False until a `runFrozenAt` task has succeeded on this database. */
  hasStoredOffset(): boolean;
  /** Freezes the clock at `now` while `task` runs. After a success, the clock runs on from `now`. */
  runFrozenAt(now: Date, task: () => Promise<void>): Promise<void>;
}

export async function loadDevClock(pool: Pool): Promise<DevClock> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock AS SELECT NULL::double precision AS offset_ms`);
  const { rows } = await pool.query<{ offsetMs: number | null }>(
    'SELECT offset_ms AS "offsetMs" FROM dev.clock',
  );
  let offsetMs = rows[0]!.offsetMs;
  let frozenNow: Date | null = null;

  return {
    getNow: () => frozenNow ?? new Date(Date.now() + (offsetMs ?? 0)),
    hasStoredOffset: () => offsetMs !== null,
    async runFrozenAt(now, task) {
      frozenNow = now;
      try {
        await task();
      } finally {
        frozenNow = null;
      }
      offsetMs = now.getTime() - Date.now();
      await pool.query('UPDATE dev.clock SET offset_ms = $1', [offsetMs]);
    },
  };
}
