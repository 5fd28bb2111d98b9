import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { getUser } from '../account/accountService.js';
import { upsertUser } from '../account/userQueries.js';
import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import type { SessionRequest, SessionResponse } from './authSchemas.js';
import {
  findSession,
  insertSession,
  isSessionOfDeletedUser,
  updateSessionExpiry,
  type Session,
} from './sessionQueries.js';

const SESSION_LIFETIME_MS = 90 * millisecondsInDay;

/** A session's expiry is written at most this often, so that most requests only read. */
const RENEWAL_INTERVAL_MS = millisecondsInDay;

function hashSessionToken(sessionToken: string): string {
  return hash('sha256', sessionToken, 'hex');
}

function calculateExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

export async function createSession(
  { pool, clock, identityVerifier }: Pick<Dependencies, 'pool' | 'clock' | 'identityVerifier'>,
  request: SessionRequest,
): Promise<SessionResponse> {
  const identity = await identityVerifier.verifyIdentity(request);
  const now = clock.getNow();
  const sessionToken = randomBytes(32).toString('base64url');
  const userId = await runInTransaction(pool, async (client) => {
    const id = await upsertUser(client, {
      provider: request.provider,
      ...identity,
      createdAt: now,
    });
    await insertSession(client, {
      tokenHash: hashSessionToken(sessionToken),
      userId: id,
      expiresAt: calculateExpiry(now),
    });
    return id;
  });
  return { sessionToken, user: await getUser({ pool, clock }, userId) };
}

/** Returns the unexpired session of `sessionToken` and extends its lifetime, or throws a 401. */
export async function resumeSession(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  sessionToken: string,
): Promise<Session> {
  const tokenHash = hashSessionToken(sessionToken);
  const session = await findSession(pool, tokenHash);
  if (!session && (await isSessionOfDeletedUser(pool, tokenHash))) {
    throw new ApiError('accountDeleted', 'The account of this session has been deleted');
  }
  const now = clock.getNow();
  if (!session || session.expiresAt <= now) {
    throw new ApiError('unauthenticated', 'The session token is unknown or has expired');
  }
  const renewedExpiresAt = calculateExpiry(now);
  if (renewedExpiresAt.getTime() - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(pool, tokenHash, renewedExpiresAt);
  }
  return session;
}
