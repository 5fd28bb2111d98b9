import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import type { Access } from '../http/route.js';
import { grantsMembership } from '../membership/purchaseVerifier.js';
import { resumeSession } from './sessionService.js';

/** Enforces a route's access level and stores the caller's session in `response.locals`. */
export function createAuthorizer(
  dependencies: Pick<Dependencies, 'pool' | 'clock'>,
  access: Exclude<Access, 'public'>,
): RequestHandler {
  return async (request, response, next) => {
    const sessionToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!sessionToken) {
      throw new ApiError('unauthenticated', 'The Authorization header must have a Bearer token');
    }
    const session = await resumeSession(dependencies, sessionToken);
    const { membershipState } = session;
    if (access === 'member' && !grantsMembership(membershipState)) {
      throw new ApiError(
        'membershipRequired',
        `membershipState must be trial or active, but is ${membershipState}`,
      );
    }
    response.locals.session = session;
    next();
  };
}
