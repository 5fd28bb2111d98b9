import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { getUser } from '../account/accountService.js';
import { upsertUser } from '../account/userQueries.js';
import type { Dependencies } from '../dependencies.js';
import type { SessionRequest, SessionResponse } from './authSchemas.js';
import { findSession, insertSession, type Session } from './sessionQueries.js';

const SESSION_LIFETIME_MS = 90 * millisecondsInDay;

function hashSessionToken(sessionToken: string): Buffer {
  return hash('sha256', sessionToken, 'buffer');
}

export async function createSession(
  { pool, clock, identityVerifier }: Pick<Dependencies, 'pool' | 'clock' | 'identityVerifier'>,
  request: SessionRequest,
): Promise<SessionResponse> {
  const identity = await identityVerifier.verifyIdentity(request);
  const now = clock.getNow();
  const userId = await upsertUser(pool, {
    provider: request.provider,
    ...identity,
    createdAt: now,
  });
  const sessionToken = randomBytes(32).toString('base64url');
  await insertSession(pool, {
    tokenHash: hashSessionToken(sessionToken),
    userId,
    expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
  });
  return { sessionToken, user: await getUser({ pool, clock }, userId) };
}

export async function findUnexpiredSession(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  sessionToken: string,
): Promise<Session | undefined> {
  const session = await findSession(pool, hashSessionToken(sessionToken));
  return session && session.expiresAt > clock.getNow() ? session : undefined;
}
