import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import type { Access } from '../http/route.js';
import type { Session } from './sessionQueries.js';
import { findUnexpiredSession } from './sessionService.js';

/** Enforces a route's access level. Returns the caller's session, or null on a public route. */
export async function authorizeRequest(
  dependencies: Pick<Dependencies, 'pool' | 'clock'>,
  request: Request,
  access: Access,
): Promise<Session | null> {
  if (access === 'public') {
    return null;
  }
  const sessionToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = sessionToken && (await findUnexpiredSession(dependencies, sessionToken));
  if (!session) {
    throw new ApiError(
      'unauthenticated',
      'The Authorization header must carry an unexpired session token',
    );
  }
  if (
    access === 'member' &&
    session.membershipState !== 'trial' &&
    session.membershipState !== 'active'
  ) {
    throw new ApiError(
      'membershipRequired',
      `membershipState must be trial or active, but is ${session.membershipState}`,
    );
  }
  return session;
}
