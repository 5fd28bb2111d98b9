import type { Pool } from 'pg';
import type { Clock } from '../src/clock.js';

/** The system time plus an offset. The offset is stored, so it survives a restart. */
export interface DevClock extends Clock {
  /** False for a database that has never been seeded or reset. */
  hasStoredOffset(): boolean;
  setNow(now: Date): Promise<void>;
}

export async function loadDevClock(pool: Pool): Promise<DevClock> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock AS SELECT NULL::double precision AS offset_ms`);
  const { rows } = await pool.query<{ offsetMs: number | null }>(
    'SELECT offset_ms AS "offsetMs" FROM dev.clock',
  );
  let offsetMs = rows[0]!.offsetMs;

  return {
    getNow: () => new Date(Date.now() + (offsetMs ?? 0)),
    hasStoredOffset: () => offsetMs !== null,
    async setNow(now) {
      offsetMs = now.getTime() - Date.now();
      await pool.query('UPDATE dev.clock SET offset_ms = $1', [offsetMs]);
    },
  };
}
