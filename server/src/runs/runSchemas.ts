import { z } from 'zod';
import {
  instantSchema,
  pointsSchema,
  storableTextSchema,
  weekIdSchema,
} from '../http/commonSchemas.js';
import { RUN_STATUS_REASONS, RUN_STATUSES, RUN_TYPES } from '../rules/runStatus.js';

const MAX_SYNC_BATCH_SIZE = 200;
export const RUN_PAGE_SIZE = 20;

export const runIdSchema = storableTextSchema
  .min(1)
  .max(128)
  .describe("The workout's id in the health store");

export const runParamsSchema = z.object({ id: runIdSchema });

const syncedRunSchema = z
  .object({
    id: runIdSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    type: z.enum(RUN_TYPES),
    distanceMi: z.number().nullable(),
    durationSec: z.number().describe('Active time, without pauses'),
    avgHeartRate: z.number().nullable().describe('Beats per minute; 0 means absent'),
    isManualEntry: z.boolean(),
    sourceName: storableTextSchema.max(200).describe('The app or device that recorded the workout'),
  })
  .meta({ id: 'SyncedRun' });
export type SyncedRun = z.infer<typeof syncedRunSchema>;

export const syncRequestSchema = z
  .object({
    runs: z.array(syncedRunSchema).max(MAX_SYNC_BATCH_SIZE),
    deletedRunIds: z.array(runIdSchema).max(MAX_SYNC_BATCH_SIZE).optional(),
  })
  .meta({ id: 'SyncRequest' });
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const rejectedRunSchema = z
  .object({
    id: runIdSchema,
    code: z.enum([
      'invalidDuration',
      'invalidDistance',
      'endBeforeStart',
      'endInFuture',
      'startTooEarly',
      'tooManyRuns',
    ]),
  })
  .meta({ id: 'RejectedRun' });
export type RejectedRun = z.infer<typeof rejectedRunSchema>;

export const syncResponseSchema = z
  .object({
    rejectedRuns: z.array(rejectedRunSchema).describe('Every other run of the batch is stored'),
  })
  .meta({ id: 'SyncResponse' });
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const runSchema = z
  .object({
    ...syncedRunSchema.shape,
    paceSecPerMi: z.number().nullable().describe('Null without a distance'),
    rawScore: pointsSchema.nullable().describe('Null without a distance'),
    scoreParts: z
      .object({ distance: pointsSchema, pace: pointsSchema })
      .nullable()
      .describe('The two parts add up to rawScore'),
    status: z.enum(RUN_STATUSES),
    statusReason: z.enum(RUN_STATUS_REASONS).nullable(),
    isBest: z.boolean(),
    weekId: weekIdSchema,
    closesAt: instantSchema.describe('The run can be hidden or unhidden before this instant'),
  })
  .meta({ id: 'Run' });
export type Run = z.infer<typeof runSchema>;

export const runPageQuerySchema = z.object({
  cursor: z.string().optional().describe('The nextCursor of the previous page'),
});

export const runPageSchema = z
  .object({
    runs: z
      .array(runSchema)
      .max(RUN_PAGE_SIZE)
      .describe('Newest first by weekId, then by startAt, in every status'),
    currentWeekId: weekIdSchema,
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'RunPage' });
export type RunPage = z.infer<typeof runPageSchema>;
