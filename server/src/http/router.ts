import express, { type Express } from 'express';
import { createAuthorizer } from '../auth/authorization.js';
import type { Dependencies } from '../dependencies.js';
import { createUserRateLimiter } from './rateLimiters.js';
import type { Route } from './route.js';

const MAX_BODY_SIZE = '256kb';

export function registerApiRoutes(
  app: Express,
  routes: readonly Route[],
  dependencies: Dependencies,
): void {
  const limitUserRate = createUserRateLimiter(dependencies.settings.rateLimits);
  const parseJsonBody = express.json({ limit: MAX_BODY_SIZE });
  for (const route of routes) {
    const middleware = [];
    if (route.access !== 'public') {
      middleware.push(createAuthorizer(dependencies, route.access), limitUserRate);
    }
    if (route.body) {
      middleware.push(parseJsonBody);
    }
    app[route.method](route.path, ...middleware, async (request, response) => {
      const body = await route.handleRequest(
        request,
        response.locals.session ?? null,
        dependencies,
      );
      if (route.response) {
        // response.json() would also parse this header and evaluate the request's cache headers.
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
        response.end(JSON.stringify(body));
      } else {
        response.status(204).end();
      }
    });
  }
}
