import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import { convertTenthsToPoints } from '../rules/arithmetic.js';
import { calculateBaselineDifferenceTenths, findMostImproved } from '../rules/improvement.js';
import type { WeekId } from '../rules/weeks.js';
import type { Recap } from './homeSchemas.js';
import { updateDismissedRecapWeek, type RecapRow } from './recapQueries.js';

export function formatRecap(row: RecapRow, nextHandicapTenths: number): Recap {
  const ownScore = row.team.runners.find((runner) => runner.isSelf)!;
  const mostImproved = findMostImproved(row.team.runners);
  return {
    weekId: row.weekId,
    result: row.result,
    teamName: row.team.name,
    teamTotal: convertTenthsToPoints(row.totalTenths),
    opponentName: row.opponentName,
    opponentTotal: convertTenthsToPoints(row.opponentTotalTenths),
    bestRaw: convertTenthsToPoints(ownScore.bestRawTenths),
    baselineDifference: convertTenthsToPoints(calculateBaselineDifferenceTenths(ownScore)),
    mostImproved: mostImproved && {
      displayName: mostImproved.runner.displayName,
      isSelf: mostImproved.runner.isSelf,
      baselineDifference: convertTenthsToPoints(mostImproved.differenceTenths),
    },
    handicap: convertTenthsToPoints(ownScore.handicapTenths),
    nextHandicap: convertTenthsToPoints(nextHandicapTenths),
    monthRecord: {
      winCount: row.monthResults.filter((result) => result === 'win').length,
      lossCount: row.monthResults.filter((result) => result === 'loss').length,
      tieCount: row.monthResults.filter((result) => result === 'tie').length,
    },
  };
}

export async function dismissRecap(
  { pool }: Pick<Dependencies, 'pool'>,
  userId: string,
  weekId: WeekId,
): Promise<void> {
  if (!(await updateDismissedRecapWeek(pool, userId, weekId))) {
    throw new ApiError('notFound', `The caller has no final score in the week ${weekId}`);
  }
}
