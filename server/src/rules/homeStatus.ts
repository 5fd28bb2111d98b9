import { COUNTING_SCORE_COUNT, type TeamStanding, type WeeklyBests } from './standings.js';

export interface RosterRunner extends WeeklyBests {
  isSelf: boolean;
}

/** A live matchup from the side of the runner who has `isSelf` set. */
export interface MatchupPosition {
  standing: TeamStanding<RosterRunner>;
  /** Null without an opponent. */
  opponentTotalTenths: number | null;
}

export interface HomeStatus {
  kind: 'waitingForTeam' | 'noQualifyingRun' | 'improveBestRun' | 'closeGap' | 'protectLead';
  differenceTenths: number | null;
}

export type TeamNeed = 'fourthRunner' | 'moreRunners' | 'teammateRun' | 'sharedImprovement';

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

/** What would help when no run of the runner's own is enough. It never asks for an empty slot. */
export function selectTeamNeed(standing: TeamStanding<RosterRunner>): TeamNeed {
  const missingRunCount = COUNTING_SCORE_COUNT - countScoringRuns(standing);
  if (missingRunCount === 1 && standing.entries.length >= COUNTING_SCORE_COUNT) {
    return 'fourthRunner';
  }
  if (standing.entries.some(({ runner }) => !runner.isSelf && runner.bestRawTenths === 0)) {
    return missingRunCount === 0 ? 'teammateRun' : 'moreRunners';
  }
  return 'sharedImprovement';
}
