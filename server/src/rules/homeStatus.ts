import {
  calculateTeamStanding,
  COUNTING_SCORE_COUNT,
  type TeamStanding,
  type WeeklyBests,
} from './standings.js';
import { DEFAULT_BASELINE_TENTHS } from './teamStrength.js';

/** A run that is 10% longer and 3% faster scores about 5% more. */
const ATTAINABLE_SCORE_PERCENT = 105;

export interface RosterRunner extends WeeklyBests {
  isSelf: boolean;
}

/** A live matchup from the side of the runner who has `isSelf` set. */
export interface MatchupPosition {
  standing: TeamStanding<RosterRunner>;
  /** Null without an opponent. */
  opponentTotalTenths: number | null;
}

interface HomeStatus {
  kind: 'waitingForTeam' | 'noQualifyingRun' | 'improveBestRun' | 'closeGap' | 'protectLead';
  differenceTenths: number | null;
}

type TeamNeed = 'fourthRunner' | 'moreRunners' | 'teammateRun' | 'sharedImprovement' | 'outOfReach';

/** `position` is null for a runner without a team. */
export function calculateHomeStatus(position: MatchupPosition | null): HomeStatus {
  const ownEntry = position?.standing.entries.find((entry) => entry.runner.isSelf);
  if (!position || !ownEntry) {
    return { kind: 'waitingForTeam', differenceTenths: null };
  }
  if (ownEntry.score.bestRawTenths === 0) {
    return { kind: 'noQualifyingRun', differenceTenths: null };
  }
  const { standing, opponentTotalTenths } = position;
  if (!ownEntry.counts) {
    const fourthAdjustedTenths = Math.min(
      ...standing.entries
        .filter((entry) => entry.counts)
        .map((entry) => entry.score.adjustedTenths),
    );
    return {
      kind: 'improveBestRun',
      differenceTenths: fourthAdjustedTenths - ownEntry.score.adjustedTenths + 1,
    };
  }
  if (opponentTotalTenths === null || opponentTotalTenths === standing.totalTenths) {
    return { kind: 'improveBestRun', differenceTenths: 1 };
  }
  return {
    kind: standing.totalTenths < opponentTotalTenths ? 'closeGap' : 'protectLead',
    differenceTenths: Math.abs(standing.totalTenths - opponentTotalTenths),
  };
}

/** The lowest total that takes the lead. Null when the team leads or has no opponent. */
export function calculateRequiredTotalTenths({
  standing,
  opponentTotalTenths,
}: MatchupPosition): number | null {
  return opponentTotalTenths === null || standing.totalTenths > opponentTotalTenths
    ? null
    : opponentTotalTenths + 1;
}

/** How many of the counting scores come from a run. */
export function countScoringRuns(standing: TeamStanding<WeeklyBests>): number {
  return standing.entries.filter((entry) => entry.counts && entry.score.bestRawTenths > 0).length;
}

/** The standing if every runner slightly exceeds the higher of their bestRaw and baseline. */
function calculateAttainableStanding(
  standing: TeamStanding<RosterRunner>,
): TeamStanding<RosterRunner> {
  return calculateTeamStanding(
    standing.entries.map(({ runner, score }) => {
      const referenceTenths =
        Math.max(score.bestRawTenths, score.baselineTenths ?? 0) || DEFAULT_BASELINE_TENTHS;
      const bestRawTenths = Math.round((referenceTenths * ATTAINABLE_SCORE_PERCENT) / 100);
      return { ...runner, bestRawTenths };
    }),
  );
}

/**
 * What would help when no run target takes the lead. Null when the team leads or has no opponent.
 */
export function selectTeamNeed(position: MatchupPosition): TeamNeed | null {
  const requiredTotalTenths = calculateRequiredTotalTenths(position);
  if (requiredTotalTenths === null) {
    return null;
  }
  const { standing } = position;
  const entriesWithoutRun = standing.entries.filter(({ score }) => score.bestRawTenths === 0);
  const missingRunCount = COUNTING_SCORE_COUNT - countScoringRuns(standing);
  if (missingRunCount > 0 && entriesWithoutRun.length > 0) {
    return missingRunCount === 1 ? 'fourthRunner' : 'moreRunners';
  }
  const hasTeammate = standing.entries.length > 1;
  if (!hasTeammate || calculateAttainableStanding(standing).totalTenths < requiredTotalTenths) {
    return 'outOfReach';
  }
  return entriesWithoutRun.some(({ runner }) => !runner.isSelf)
    ? 'teammateRun'
    : 'sharedImprovement';
}
