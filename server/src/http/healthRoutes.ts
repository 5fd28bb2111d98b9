import { z } from 'zod';
import { defineRoute, type Route } from './route.js';

export const healthRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server and its database answer',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
    },
    async (_input, { pool }) => {
      await pool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  ),
];
