import express, { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../src/http/apiError.js';
import { instantSchema } from '../src/http/commonSchemas.js';
import { getClosesAt, getWeekId } from '../src/rules/weeks.js';
import { DEMO_TIME_ZONE } from './demoSeed.js';
import { advanceClock, resetData, type DevDependencies } from './devActions.js';
import type { DevScheduler } from './devScheduler.js';

const resetRequestSchema = z.object({
  scenario: z.enum(['empty', 'demo']),
  now: instantSchema.optional(),
});
const clockRequestSchema = z.object({ now: instantSchema });

const handleDevError: express.ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError || error instanceof ApiError) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    response.status(400).json({ error: { code: 'invalidRequest', message } });
  } else {
    next(error);
  }
};

export function createDevRouter(dependencies: DevDependencies, scheduler: DevScheduler): Router {
  function describeClock(): { now: Date; nextWeekAt: Date } {
    const now = dependencies.clock.getNow();
    return { now, nextWeekAt: getClosesAt(getWeekId(now, DEMO_TIME_ZONE)) };
  }

  return Router()
    .use(express.json())
    .get('/clock', (_request, response) => {
      response.json(describeClock());
    })
    .post('/clock', async (request, response) => {
      const { now } = clockRequestSchema.parse(request.body);
      await scheduler.runWhilePaused(() => advanceClock(dependencies, new Date(now)));
      response.json(describeClock());
    })
    .post('/reset', async (request, response) => {
      const { scenario, now } = resetRequestSchema.parse(request.body);
      await scheduler.runWhilePaused(() =>
        resetData(dependencies, scenario, new Date(now ?? Date.now())),
      );
      response.json(describeClock());
    })
    .use(handleDevError);
}
