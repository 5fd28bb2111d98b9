import { z } from 'zod';
import { pointsSchema, weekIdSchema } from '../http/commonSchemas.js';
import { bestRawSchema, finalResultSchema } from './matchupSchemas.js';

const historyWeekSchema = z
  .object({
    weekId: weekIdSchema,
    opponentName: z.string().nullable(),
    result: finalResultSchema,
    teamTotal: pointsSchema.nullable().describe('Null for a week without a team'),
    opponentTotal: pointsSchema.nullable(),
    bestRaw: bestRawSchema,
    adjusted: pointsSchema,
    baseline: pointsSchema.nullable().describe('The baseline that includes this week'),
  })
  .meta({ id: 'HistoryWeek' });

export const historyPageSchema = z
  .object({
    weeks: z.array(historyWeekSchema).describe('Final weeks, newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });
export type HistoryPage = z.infer<typeof historyPageSchema>;
