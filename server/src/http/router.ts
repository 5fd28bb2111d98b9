import { Router } from 'express';
import { authorizeRequest } from '../auth/authorization.js';
import type { Dependencies } from '../dependencies.js';
import type { Route } from './route.js';

export function createApiRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const session = await authorizeRequest(dependencies, request, route.access);
      const body = await route.handleRequest(request, session, dependencies);
      if (route.response) {
        response.json(body);
      } else {
        response.status(204).end();
      }
    });
  }
  return router;
}
