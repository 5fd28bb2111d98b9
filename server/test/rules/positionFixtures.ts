import { calculateTeamStanding } from '../../src/rules/standings.js';

/** The first score is the caller's. Only the caller has earlier weeks, and so a handicap. */
export function buildPosition(bestRawsTenths, opponentTotalTenths, ownEarlierBestsTenths = []) {
  const runners = bestRawsTenths.map((bestRawTenths, slotIndex) => ({
    isSelf: slotIndex === 0,
    bestRawTenths,
    earlierBestsTenths: slotIndex === 0 ? ownEarlierBestsTenths : [],
  }));
  return { standing: calculateTeamStanding(runners), opponentTotalTenths };
}
