import type { Queryable } from '../db/pool.js';
import type { WeekId } from '../rules/weeks.js';
import type { Week } from '../rules/weekSteps.js';

export async function listWeeks(db: Queryable): Promise<Week[]> {
  const { rows } = await db.query<Week>('SELECT id, state FROM weeks ORDER BY id');
  return rows;
}

/** Returns false if this week or a later one already exists. */
export async function insertOpenWeek(db: Queryable, weekId: WeekId): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO weeks (id, state)
     SELECT $1, 'open' WHERE NOT EXISTS (SELECT FROM weeks WHERE id >= $1)`,
    [weekId],
  );
  return rowCount === 1;
}

/** Returns false if the week is not open. */
export async function updateWeekToClosing(db: Queryable, weekId: WeekId): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE weeks SET state = 'closing' WHERE id = $1 AND state = 'open'`,
    [weekId],
  );
  return rowCount === 1;
}

/** Returns false if the week is already final. */
export async function updateWeekToFinal(db: Queryable, weekId: WeekId): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE weeks SET state = 'final' WHERE id = $1 AND state <> 'final'`,
    [weekId],
  );
  return rowCount === 1;
}
