import type { Pool } from 'pg';
import type { MembershipState, Units } from '../account/accountSchemas.js';
import { defineBatchedQuery } from '../db/batchedQuery.js';
import type { Queryable } from '../db/pool.js';
import type { WeekId } from '../rules/weeks.js';

/** A session with the user fields that most routes need, which saves each route a query. */
export interface Session {
  tokenHash: string;
  expiresAt: Date;
  userId: string;
  units: Units;
  timeZone: string;
  membershipState: MembershipState;
  isParticipationPaused: boolean;
  dismissedRecapWeekId: WeekId | null;
}

export async function insertSession(
  db: Queryable,
  session: Pick<Session, 'tokenHash' | 'userId' | 'expiresAt'>,
): Promise<void> {
  await db.query('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    session.tokenHash,
    session.userId,
    session.expiresAt,
  ]);
}

const selectSession = defineBatchedQuery<{ tokenHash: string }, Session>({
  name: 'selectSession',
  inputTypes: { tokenHash: 'text' },
  text: `SELECT token_hash AS "tokenHash", expires_at AS "expiresAt",
                user_id AS "userId", units, time_zone AS "timeZone",
                membership_state AS "membershipState",
                is_participation_paused AS "isParticipationPaused",
                dismissed_recap_week_id AS "dismissedRecapWeekId"
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE token_hash = input."tokenHash"`,
});

export async function findSession(pool: Pool, tokenHash: string): Promise<Session | undefined> {
  const [row] = await selectSession(pool, { tokenHash });
  return row && { ...row, expiresAt: new Date(row.expiresAt) };
}

export async function isSessionOfDeletedUser(db: Queryable, tokenHash: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM sessions WHERE token_hash = $1 AND user_id IS NULL',
    [tokenHash],
  );
  return rowCount === 1;
}

export async function deleteSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function updateSessionExpiry(
  db: Queryable,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await db.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
