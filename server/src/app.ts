import express, { type Express } from 'express';
import helmet from 'helmet';
import { createBrowserSignInRouter } from './auth/browserSignInRouter.js';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/apiError.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createSignInRateLimiter } from './http/rateLimiters.js';
import { createRequestLogger } from './http/requestLog.js';
import { registerApiRoutes } from './http/router.js';
import { STYLESHEET_CSP_SOURCE } from './pages/pageLayout.js';
import { createPagesRouter } from './pages/pagesRouter.js';
import { apiRoutes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const { logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  app.use((_request, response, next) => {
    // Keeps health data and tokens out of proxies and the phone's HTTP cache.
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
  });
  app.use('/auth', createSignInRateLimiter(settings.rateLimits));
  registerApiRoutes(app, apiRoutes, dependencies);

  // Helmet's headers affect only browsers, so it is mounted after the API routes.
  app.use(helmet({ contentSecurityPolicy: { directives: { styleSrc: [STYLESHEET_CSP_SOURCE] } } }));
  app.use(createBrowserSignInRouter(settings));
  app.use(createPagesRouter(settings.operator));

  app.use((request) => {
    throw new ApiError('notFound', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
