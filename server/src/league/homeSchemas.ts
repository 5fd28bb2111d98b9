import { z } from 'zod';
import { instantSchema, pointsSchema, weekIdSchema } from '../http/commonSchemas.js';
import {
  baselineWeekSchema,
  bestRawSchema,
  finalResultSchema,
  marginSchema,
  rosterNameSchema,
} from './matchupSchemas.js';

const homeTeamSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    total: pointsSchema,
    scoringRunCount: z.int().describe('How many of the four counting scores come from a run'),
  })
  .meta({ id: 'HomeTeam' });

const runTargetSchema = z
  .object({
    kind: z
      .enum([
        'farther',
        'faster',
        'usual',
        'fartherThanUsual',
        'fasterThanUsual',
        'longRunPace',
        'firstMile',
      ])
      .describe("Before the week's first run, usual or firstMile comes first"),
    distanceMi: z.number().describe("A whole number of tenths in the caller's units"),
    paceSecPerMi: z.number().describe("A whole number of seconds in the caller's units"),
    pointGain: pointsSchema.describe("The least that the run would add to the team's total"),
    takesLead: z.boolean(),
  })
  .meta({ id: 'RunTarget' });

const recapSchema = z
  .object({
    weekId: weekIdSchema,
    result: finalResultSchema,
    teamName: z.string(),
    teamTotal: pointsSchema,
    opponentName: z.string().nullable(),
    opponentTotal: pointsSchema.nullable(),
    bestRaw: bestRawSchema,
    baselineDifference: pointsSchema
      .nullable()
      .describe('bestRaw minus the baseline; null without either'),
    mostImproved: z
      .object({
        displayName: rosterNameSchema,
        isSelf: z.boolean(),
        baselineDifference: pointsSchema,
      })
      .nullable()
      .describe('Null when nobody on the team exceeded their baseline'),
    handicap: pointsSchema.describe('The handicap of that week'),
    nextHandicap: pointsSchema.describe('The handicap of the following week'),
    monthRecord: z.object({ winCount: z.int(), lossCount: z.int(), tieCount: z.int() }),
  })
  .meta({ id: 'Recap' });
export type Recap = z.infer<typeof recapSchema>;

export const homeSchema = z
  .object({
    weekId: weekIdSchema.describe("The week of the caller's local date"),
    runDeadlineAt: instantSchema.describe("The next Monday at 00:00 in the caller's time zone"),
    closesAt: instantSchema.describe('The sync deadline'),
    status: z.object({
      kind: z.enum([
        'waitingForTeam',
        'noQualifyingRun',
        'improveBestRun',
        'closeGap',
        'protectLead',
      ]),
      pointDifference: pointsSchema.nullable(),
    }),
    team: z.union([homeTeamSchema, z.null()]),
    opponent: z.union([homeTeamSchema, z.null()]),
    margin: marginSchema,
    baselineWeek: baselineWeekSchema,
    baseline: pointsSchema.nullable(),
    handicap: pointsSchema,
    adjusted: pointsSchema,
    bestRun: z
      .object({
        id: z.string(),
        distanceMi: z.number(),
        paceSecPerMi: z.number(),
        rawScore: pointsSchema,
        baselineDifference: pointsSchema.nullable(),
      })
      .nullable(),
    runTargets: z.array(runTargetSchema),
    teamNeed: z
      .enum(['fourthRunner', 'moreRunners', 'teammateRun', 'sharedImprovement', 'outOfReach'])
      .nullable()
      .describe('What would help when the team is not ahead and no run target takes the lead'),
    isParticipationPaused: z.boolean(),
    nextAssignmentWeekId: weekIdSchema,
    nextTeamWeekId: weekIdSchema
      .nullable()
      .describe('The following week, once its rosters are stored and include the caller'),
    previousWeek: z
      .object({ weekId: weekIdSchema, closesAt: instantSchema })
      .nullable()
      .describe("The caller's previous matchup, until it is final"),
    recap: z
      .union([recapSchema, z.null()])
      .describe('The previous week, from when it is final until it is dismissed'),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
