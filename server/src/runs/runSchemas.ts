import { z } from 'zod';
import {
  instantSchema,
  pointsSchema,
  storableTextSchema,
  weekIdSchema,
} from '../http/commonSchemas.js';

const MAX_SYNC_BATCH_SIZE = 200;

export const runIdSchema = storableTextSchema
  .min(1)
  .max(128)
  .describe("The workout's id in the health store");

const syncedRunSchema = z
  .object({
    id: runIdSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    type: z.enum(['outdoor', 'treadmill']),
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
    ]),
  })
  .meta({ id: 'RejectedRun' });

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
    status: z.enum(['counted', 'tooShort', 'flagged', 'hidden', 'ineligible']),
    statusReason: z
      .enum([
        'duplicate',
        'manualEntry',
        'noDistance',
        'paceOutOfRange',
        'lowHeartRate',
        'weekFinal',
      ])
      .nullable(),
    isBest: z.boolean(),
    weekId: weekIdSchema,
    closesAt: instantSchema.describe('The run can be hidden or unhidden before this instant'),
  })
  .meta({ id: 'Run' });
export type Run = z.infer<typeof runSchema>;

export const runPageSchema = z
  .object({
    runs: z.array(runSchema).describe('Newest first, in every status'),
    currentWeekId: weekIdSchema,
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'RunPage' });
export type RunPage = z.infer<typeof runPageSchema>;
