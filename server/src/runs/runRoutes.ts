import { defineRoute, type Route } from '../http/route.js';
import { getRun, listRuns } from './runReadService.js';
import {
  runPageQuerySchema,
  runPageSchema,
  runParamsSchema,
  runSchema,
  syncRequestSchema,
  syncResponseSchema,
} from './runSchemas.js';
import { setRunHidden, syncRuns } from './runWriteService.js';

export const runRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/runs/sync',
      operationId: 'syncRuns',
      summary: 'Store new and edited workouts, then apply deletions',
      access: 'member',
      body: syncRequestSchema,
      response: syncResponseSchema,
    },
    ({ session, body }, dependencies) => syncRuns(dependencies, session, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/runs',
      operationId: 'listRuns',
      summary: "Read a page of the caller's runs",
      access: 'member',
      query: runPageQuerySchema,
      response: runPageSchema,
    },
    ({ session, query }, dependencies) => listRuns(dependencies, session, query.cursor),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/runs/:id',
      operationId: 'getRun',
      summary: "Read one of the caller's runs",
      access: 'member',
      params: runParamsSchema,
      response: runSchema,
      errorCodes: ['notFound'],
    },
    ({ session, params }, { pool }) => getRun(pool, session.userId, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/runs/:id/hide',
      operationId: 'hideRun',
      summary: 'Exclude a run and its copies from the league',
      access: 'member',
      params: runParamsSchema,
      response: runSchema,
      errorCodes: ['notFound', 'weekClosed'],
    },
    ({ session, params }, dependencies) =>
      setRunHidden(dependencies, session.userId, params.id, { isHidden: true }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/runs/:id/unhide',
      operationId: 'unhideRun',
      summary: 'Return a hidden run and its copies to the league',
      access: 'member',
      params: runParamsSchema,
      response: runSchema,
      errorCodes: ['notFound', 'weekClosed'],
    },
    ({ session, params }, dependencies) =>
      setRunHidden(dependencies, session.userId, params.id, { isHidden: false }),
  ),
];
