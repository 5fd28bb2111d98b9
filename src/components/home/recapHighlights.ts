import { i18n } from '../../i18n';
import type { Recap } from '../../types/api';
import { formatPoints, formatSignedPoints } from '../../utils/measurementFormat';
import type { IconName } from '../common/Icon';

interface RecapHighlight {
  icon: IconName;
  text: string;
}

function describeOwnWeek({ bestRaw, baselineDifference }: Recap): string {
  if (bestRaw === 0) {
    return i18n.t('home.recap.ownWeek.noRun');
  }
  const score = formatPoints(bestRaw);
  if (baselineDifference === null) {
    return i18n.t('home.recap.ownWeek.firstRun', { score });
  }
  if (baselineDifference === 0) {
    return i18n.t('home.recap.ownWeek.atBaseline', { score });
  }
  const points = formatPoints(Math.abs(baselineDifference));
  return baselineDifference > 0
    ? i18n.t('home.recap.ownWeek.aboveBaseline', { score, points })
    : i18n.t('home.recap.ownWeek.belowBaseline', { score, points });
}

function describeMostImproved(runner: NonNullable<Recap['mostImproved']>): string {
  if (runner.isSelf) {
    return i18n.t('home.recap.mostImprovedSelf');
  }
  return i18n.t('home.recap.mostImproved', {
    name: runner.displayName ?? i18n.t('home.recap.unnamedTeammate'),
    points: formatSignedPoints(runner.baselineDifference),
  });
}

function describeHandicap({ handicap, nextHandicap }: Recap): string {
  return handicap === nextHandicap
    ? i18n.t('home.recap.handicapUnchanged', { handicap })
    : i18n.t('home.recap.handicapChanged', { handicap, nextHandicap });
}

export function buildRecapHighlights(recap: Recap): RecapHighlight[] {
  const highlights: RecapHighlight[] = [
    { icon: 'footsteps-outline', text: describeOwnWeek(recap) },
  ];
  if (recap.mostImproved) {
    highlights.push({ icon: 'star-outline', text: describeMostImproved(recap.mostImproved) });
  }
  if (recap.handicap > 0 || recap.nextHandicap > 0) {
    highlights.push({ icon: 'swap-vertical-outline', text: describeHandicap(recap) });
  }
  highlights.push({
    icon: 'calendar-outline',
    text: i18n.t('home.recap.monthRecord', { teamName: recap.teamName, ...recap.monthRecord }),
  });
  return highlights;
}
