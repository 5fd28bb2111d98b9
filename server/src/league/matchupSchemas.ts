import { z } from 'zod';
import { instantSchema, pointsSchema, weekIdSchema } from '../http/commonSchemas.js';
import { TEAM_SIZE } from '../rules/standings.js';

export const finalResultSchema = z
  .enum(['win', 'loss', 'tie'])
  .nullable()
  .describe('Null without an opponent');

export const baselineWeekSchema = z
  .int()
  .min(1)
  .max(3)
  .nullable()
  .describe('Null once the handicap applies');

export const bestRawSchema = pointsSchema.describe('0 without a counted run');

export const marginSchema = pointsSchema
  .nullable()
  .describe("The team's total minus the opponent's; null without an opponent");

export const rosterNameSchema = z
  .string()
  .nullable()
  .describe('Null when the caller has reported this name');

const slotSchema = z
  .object({
    displayName: rosterNameSchema,
    isSelf: z.boolean(),
    bestRaw: bestRawSchema,
    handicap: pointsSchema,
    adjusted: pointsSchema,
    counts: z.boolean().describe('Whether adjusted is among the four highest of the team'),
    baselineWeek: baselineWeekSchema,
  })
  .meta({ id: 'Slot' });

const matchupTeamSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    total: pointsSchema,
    slots: z
      .array(z.union([slotSchema, z.null()]))
      .length(TEAM_SIZE)
      .describe('An empty slot is null'),
  })
  .meta({ id: 'MatchupTeam' });
export type MatchupTeam = z.infer<typeof matchupTeamSchema>;

export const matchupSchema = z
  .object({
    weekId: weekIdSchema,
    weekState: z.enum(['open', 'closing', 'final']),
    closesAt: instantSchema,
    result: z
      .enum(['pending', 'win', 'loss', 'tie'])
      .nullable()
      .describe('Null without an opponent'),
    margin: marginSchema,
    team: matchupTeamSchema,
    opponent: z.union([matchupTeamSchema, z.null()]),
    projection: z
      .object({ teamTotal: pointsSchema, opponentTotal: pointsSchema })
      .nullable()
      .describe(
        'The totals if each runner without a run scores their baseline; null when there is nothing to project',
      ),
  })
  .meta({ id: 'Matchup' });
export type Matchup = z.infer<typeof matchupSchema>;

export const nameReportSchema = z
  .object({
    teamId: z.uuid(),
    slotIndex: z
      .int()
      .min(0)
      .max(TEAM_SIZE - 1),
  })
  .meta({ id: 'NameReport' });
export type NameReport = z.infer<typeof nameReportSchema>;
