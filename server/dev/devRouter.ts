import express, { Router } from 'express';
import { z } from 'zod';
import { instantSchema } from '../src/http/commonSchemas.js';
import { createErrorHandler } from '../src/http/errorHandler.js';
import { createRequestLogger } from '../src/http/requestLog.js';
import { parseRequestPart } from '../src/http/route.js';
import { getClosesAt, getWeekId } from '../src/rules/weeks.js';
import { DEMO_TIME_ZONE } from './demoSeed.js';
import { advanceClock, resetData, type DevDependencies } from './devActions.js';
import type { DevScheduler } from './devScheduler.js';

const resetRequestSchema = z.object({
  scenario: z.enum(['empty', 'demo']),
  now: instantSchema.optional(),
});
const clockRequestSchema = z.object({ now: instantSchema });

export function createDevRouter(dependencies: DevDependencies, scheduler: DevScheduler): Router {
  function buildClockResponse(): { now: Date; nextWeekAt: Date } {
    const now = dependencies.clock.getNow();
    return { now, nextWeekAt: getClosesAt(getWeekId(now, DEMO_TIME_ZONE)) };
  }

  return Router()
    .use(createRequestLogger(dependencies.logger), express.json())
    .get('/clock', (_request, response) => {
      response.json(buildClockResponse());
    })
    .post('/clock', async (request, response) => {
      const { now } = parseRequestPart(request, 'body', clockRequestSchema);
      await scheduler.runWhilePaused(() => advanceClock(dependencies, new Date(now)));
      response.json(buildClockResponse());
    })
    .post('/reset', async (request, response) => {
      const { scenario, now } = parseRequestPart(request, 'body', resetRequestSchema);
      await scheduler.runWhilePaused(() =>
        resetData(dependencies, scenario, new Date(now ?? Date.now())),
      );
      response.json(buildClockResponse());
    })
    .use(createErrorHandler(dependencies.logger));
}
