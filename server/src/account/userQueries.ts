import type { VerifiedIdentity } from '../auth/identityVerifier.js';
import type { Queryable } from '../db/pool.js';
import type { WeekId } from '../rules/weeks.js';
import type {
  AuthProvider,
  HealthAccessUpdate,
  MembershipState,
  ProfileUpdate,
  Units,
} from './accountSchemas.js';

interface UserRow {
  id: string;
  authProvider: AuthProvider;
  displayName: string | null;
  email: string | null;
  units: Units;
  timeZone: string;
  createdAt: Date;
  healthLinked: boolean;
  healthConsentAt: Date | null;
  membershipState: MembershipState;
  trialEndsAt: Date | null;
  billingAccountToken: string;
  isParticipationPaused: boolean;
}

/** Returns the user's id. A stored email or refresh token is kept when a later sign-in has none. */
export async function upsertUser(
  db: Queryable,
  user: VerifiedIdentity & { provider: AuthProvider; createdAt: Date },
): Promise<string> {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO users (auth_provider, provider_subject, email, encrypted_refresh_token, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (auth_provider, provider_subject) DO UPDATE
     SET email = coalesce($3, users.email),
         encrypted_refresh_token = coalesce($4, users.encrypted_refresh_token)
     RETURNING id`,
    [user.provider, user.subject, user.email, user.encryptedRefreshToken, user.createdAt],
  );
  return rows[0]!.id;
}

export async function findUser(db: Queryable, userId: string): Promise<UserRow | undefined> {
  const { rows } = await db.query<UserRow>({
    name: 'findUser',
    text: `SELECT id, auth_provider AS "authProvider", display_name AS "displayName", email, units,
                  time_zone AS "timeZone", created_at AS "createdAt", health_linked AS "healthLinked",
                  health_consent_at AS "healthConsentAt", membership_state AS "membershipState",
                  trial_ends_at AS "trialEndsAt", billing_account_token AS "billingAccountToken",
                  is_participation_paused AS "isParticipationPaused"
           FROM users WHERE id = $1`,
    values: [userId],
  });
  return rows[0];
}

/** One address can have an Apple account and a Google account. */
export async function listUserIdsByEmail(db: Queryable, email: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM users WHERE lower(email) = lower($1)',
    [email],
  );
  return rows.map((row) => row.id);
}

/** The user's bestRaw in every week before `weekId` that had a counted run, most recent first. */
export async function listEarlierBestsTenths(
  db: Queryable,
  userId: string,
  weekId: WeekId,
): Promise<number[]> {
  const { rows } = await db.query<{ bestRawTenths: number }>({
    name: 'listEarlierBestsTenths',
    text: `SELECT max(raw_score_tenths) AS "bestRawTenths" FROM runs
           WHERE user_id = $1 AND week_id < $2 AND status = 'counted'
           GROUP BY week_id ORDER BY week_id DESC`,
    values: [userId, weekId],
  });
  return rows.map((row) => row.bestRawTenths);
}

export async function updateUserProfile(
  db: Queryable,
  userId: string,
  profile: ProfileUpdate,
): Promise<void> {
  await db.query(
    `UPDATE users
     SET display_name = $2, units = $3, time_zone = $4, health_linked = coalesce($5, health_linked)
     WHERE id = $1`,
    [userId, profile.displayName, profile.units, profile.timeZone, profile.healthLinked],
  );
}

/** A repeated consent keeps the time of the first one. */
export async function updateUserHealthAccess(
  db: Queryable,
  userId: string,
  { hasConsent, healthLinked }: HealthAccessUpdate,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE users
     SET health_consent_at = CASE WHEN $2::boolean IS NULL THEN health_consent_at
                                  WHEN $2 THEN coalesce(health_consent_at, $4) END,
         health_linked = $3
     WHERE id = $1`,
    [userId, hasConsent, healthLinked, now],
  );
}

export async function updateUserParticipation(
  db: Queryable,
  userId: string,
  isPaused: boolean,
): Promise<void> {
  await db.query('UPDATE users SET is_participation_paused = $2 WHERE id = $1', [userId, isPaused]);
}

/** Foreign keys delete or unlink every row that refers to the user. */
export async function deleteUser(
  db: Queryable,
  userId: string,
): Promise<{ encryptedRefreshToken: string | null }> {
  const { rows } = await db.query<{ encryptedRefreshToken: string | null }>(
    'DELETE FROM users WHERE id = $1 RETURNING encrypted_refresh_token AS "encryptedRefreshToken"',
    [userId],
  );
  return rows[0] ?? { encryptedRefreshToken: null };
}
