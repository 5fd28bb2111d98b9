import { defineRoute, type Route } from '../http/route.js';
import { sessionRequestSchema, sessionResponseSchema } from './authSchemas.js';
import { deleteSession } from './sessionQueries.js';
import { createSession } from './sessionService.js';

export const authRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/session',
      operationId: 'createSession',
      summary: "Exchange a provider's identity token for a session token",
      access: 'public',
      body: sessionRequestSchema,
      response: sessionResponseSchema,
      errorCodes: ['invalidIdentityToken'],
    },
    ({ body }, dependencies) => createSession(dependencies, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/auth/session',
      operationId: 'deleteSession',
      summary: 'Revoke the session token of this request',
      access: 'user',
    },
    ({ session }, { pool }) => deleteSession(pool, session.tokenHash),
  ),
];
