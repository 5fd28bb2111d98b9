import { millisecondsInMinute } from 'date-fns/constants';
import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import type { RateLimits } from '../settings.js';
import { ApiError } from './apiError.js';

/** A foreground sync with its refetches is about 6 requests, and a sign-in is 3. */
export const PRODUCTION_RATE_LIMITS: RateLimits = { perUser: 120, signInPerAddress: 60 };

function createRateLimiter(limit: number | undefined, options: Partial<Options>): RequestHandler {
  if (limit === undefined) {
    return (_request, _response, next) => next();
  }
  return rateLimit({
    windowMs: millisecondsInMinute,
    limit,
    // The library sends Retry-After only along with one of its header sets.
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rateLimited', `The limit is ${limit} requests per minute`)),
    ...options,
  });
}

/** Must follow the authorization middleware. */
export function createUserRateLimiter(rateLimits: RateLimits | null): RequestHandler {
  return createRateLimiter(rateLimits?.perUser, {
    keyGenerator: (_request, response) => response.locals.session!.userId,
  });
}

/** Counts by `request.ip`, which follows the `trust proxy` setting. Signing out is not counted. */
export function createSignInRateLimiter(rateLimits: RateLimits | null): RequestHandler {
  return createRateLimiter(rateLimits?.signInPerAddress, {
    skip: (request) => request.method === 'DELETE',
  });
}
