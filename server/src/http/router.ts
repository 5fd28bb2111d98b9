import express, { Router } from 'express';
import { createAuthorizer } from '../auth/authorization.js';
import type { Dependencies } from '../dependencies.js';
import { createUserRateLimiter } from './rateLimiters.js';
import type { Route } from './route.js';

const MAX_BODY_SIZE = '256kb';

export function createApiRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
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
    router[route.method](route.path, ...middleware, async (request, response) => {
      const body = await route.handleRequest(
        request,
        response.locals.session ?? null,
        dependencies,
      );
      if (route.response) {
        response.json(body);
      } else {
        response.status(204).end();
      }
    });
  }
  return router;
}
