import { z } from 'zod';
import { weekIdSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { historyPageSchema } from './historySchemas.js';
import { getHistoryPage, HISTORY_PAGE_SIZE } from './historyService.js';
import { homeSchema } from './homeSchemas.js';
import { getHome } from './homeService.js';
import { matchupSchema, nameReportSchema } from './matchupSchemas.js';
import { getMatchup } from './matchupService.js';
import { reportName } from './nameReportService.js';
import { dismissRecap } from './recapService.js';

const weekParamsSchema = z.object({ weekId: weekIdSchema });

export const leagueRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/home',
      operationId: 'getHome',
      summary: "Read the caller's current week: totals, status, run targets and recap",
      access: 'member',
      response: homeSchema,
    },
    ({ session }, dependencies) => getHome(dependencies, session),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/recap/:weekId/dismiss',
      operationId: 'dismissRecap',
      summary: "Remove a final week's recap from Home",
      access: 'member',
      params: weekParamsSchema,
      errorCodes: ['notFound'],
    },
    ({ session, params }, dependencies) =>
      dismissRecap(dependencies, session.userId, params.weekId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/matchup/:weekId',
      operationId: 'getMatchup',
      summary: "Read both rosters of the caller's matchup in a week",
      access: 'member',
      params: weekParamsSchema,
      response: matchupSchema,
      errorCodes: ['notFound'],
    },
    ({ session, params }, dependencies) => getMatchup(dependencies, session.userId, params.weekId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/matchup/:weekId/reports',
      operationId: 'reportName',
      summary: "Report another runner's display name, which also masks it for the caller",
      access: 'member',
      params: weekParamsSchema,
      body: nameReportSchema,
      errorCodes: ['notFound'],
    },
    ({ session, params, body }, dependencies) =>
      reportName(dependencies, session.userId, params.weekId, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/history',
      operationId: 'getHistoryPage',
      summary: `List the caller's final weeks, ${HISTORY_PAGE_SIZE} to a page`,
      access: 'member',
      query: z.object({
        cursor: weekIdSchema.optional().describe('nextCursor of the previous page'),
      }),
      response: historyPageSchema,
    },
    ({ session, query }, dependencies) =>
      getHistoryPage(dependencies, session.userId, query.cursor),
  ),
];
