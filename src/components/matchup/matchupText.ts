import { i18n } from '../../i18n';
import type { Matchup, MatchupTeam } from '../../types/api';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { formatPoints } from '../../utils/measurementFormat';

export type TeamScore = Pick<MatchupTeam, 'name' | 'total'>;

function describeTeamScore({ name, total }: TeamScore): string {
  return i18n.t('matchup.teamScore', { name, total: formatPoints(total) });
}

export function describeScoreboard(team: TeamScore, opponent: TeamScore | null): string {
  return joinLabelParts([describeTeamScore(team), opponent && describeTeamScore(opponent)]);
}

export function describeTotals(teamTotal: number, opponentTotal: number | null): string {
  return opponentTotal === null
    ? i18n.t('matchup.unopposedTotal', { teamTotal: formatPoints(teamTotal) })
    : i18n.t('matchup.totals', {
        teamTotal: formatPoints(teamTotal),
        opponentTotal: formatPoints(opponentTotal),
      });
}

export function describeMargin(margin: number | null, { isFinal }: { isFinal: boolean }): string {
  if (margin === null) {
    return i18n.t('matchup.noOpponent');
  }
  if (margin === 0) {
    return i18n.t('matchup.margin.tied');
  }
  const points = formatPoints(Math.abs(margin));
  return margin > 0
    ? i18n.t(isFinal ? 'matchup.margin.won' : 'matchup.margin.ahead', { points })
    : i18n.t(isFinal ? 'matchup.margin.lost' : 'matchup.margin.behind', { points });
}

/** An estimate is shown in whole points, unless rounding would hide which team is ahead. */
export function describeProjection({
  teamTotal,
  opponentTotal,
}: NonNullable<Matchup['projection']>): string {
  const decimalCount = Math.round(teamTotal) === Math.round(opponentTotal) ? 1 : 0;
  return i18n.t('matchup.projection', {
    teamTotal: teamTotal.toFixed(decimalCount),
    opponentTotal: opponentTotal.toFixed(decimalCount),
  });
}
