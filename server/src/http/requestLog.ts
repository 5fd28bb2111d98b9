import { randomUUID } from 'node:crypto';
import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * Assigns the request id and logs one line per response. The line has the route's pattern instead
 * of the URL and no header, because both can carry tokens and workout ids.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.locals.requestId = randomUUID();
    response.on('finish', () => {
      logger.info(
        {
          requestId: response.locals.requestId,
          method: request.method,
          route: (request.route as IRoute | undefined)?.path,
          status: response.statusCode,
          errorCode: response.locals.errorCode,
          durationMs: Math.round(performance.now() - startedAtMs),
        },
        'request completed',
      );
    });
    next();
  };
}
