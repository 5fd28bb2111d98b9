import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import type { Home, HomeTeam } from '../../types/api';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { GapBar, type GapBarColors } from '../charts/GapBar';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { describeMargin, describeScoreboard } from '../matchup/matchupText';
import { Scoreboard, type ScoreboardColors } from '../matchup/Scoreboard';
import { useCountdownText } from './useCountdownText';
import { WeekCard } from './WeekCard';

interface MatchupCardProps {
  home: Home;
  team: HomeTeam;
}

interface MatchupButtonProps {
  home: Home;
  summary: string;
  children: ReactNode;
}

const SCOREBOARD_COLORS: ScoreboardColors = {
  teamName: 'primaryOnGradient',
  teamTotal: 'textOnGradient',
  opponent: 'opponentOnGradient',
};

const GAP_BAR_COLORS: GapBarColors = {
  track: 'trackOnGradient',
  team: 'primaryOnGradient',
  opponent: 'opponentOnGradient',
  centerMark: 'textOnGradient',
};

/**
 * A screen reader announces a button's label instead of its content, so the label includes the
 * countdown. A tick does not rerender `children`.
 */
function MatchupButton({ home, summary, children }: MatchupButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const countdownText = useCountdownText(home.runDeadlineAt);
  return (
    <Touchable
      label={joinLabelParts([t('home.matchupLabel', { summary }), countdownText])}
      onPress={() => navigation.navigate('Matchup', { weekId: home.weekId })}
    >
      {children}
    </Touchable>
  );
}

export function MatchupCard({ home, team }: MatchupCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { opponent, margin } = home;
  const marginText = describeMargin(margin, { isFinal: false });
  const scoringRunsText = t('home.scoringRuns', { count: team.scoringRunCount });
  const summary = joinLabelParts([describeScoreboard(team, opponent), marginText, scoringRunsText]);
  return (
    <MatchupButton home={home} summary={summary}>
      <WeekCard home={home}>
        <Scoreboard
          team={team}
          opponent={opponent}
          colors={SCOREBOARD_COLORS}
          teamTotalVariant={isNarrowLayout ? 'largeTitle' : 'headline'}
        />
        {margin === null ? (
          <AppText variant="rowTitle" color="opponentOnGradient">
            {marginText}
          </AppText>
        ) : (
          <GapBar margin={margin} colors={GAP_BAR_COLORS} />
        )}
        <View style={styles.footer}>
          <AppText variant="footnote" color="textOnGradient" style={styles.scoringRuns}>
            {scoringRunsText}
          </AppText>
          <AppText variant="label" color="textOnGradient">
            {t('matchup.title')}
          </AppText>
          <Icon name="chevron-forward" size={14} color="textOnGradient" />
        </View>
      </WeekCard>
    </MatchupButton>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scoringRuns: { flex: 1, marginRight: spacing.xs },
});
