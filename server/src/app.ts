import { randomUUID } from 'node:crypto';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/apiError.js';
import { handleError } from './http/errorHandler.js';
import { createApiRouter } from './http/router.js';
import { apiRoutes } from './routes.js';

const MAX_BODY_SIZE = '256kb';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.use(pinoHttp({ logger: dependencies.logger, genReqId: () => randomUUID() }));
  app.use(helmet());
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createApiRouter(apiRoutes, dependencies));
  app.use((request) => {
    throw new ApiError('notFound', `No route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
