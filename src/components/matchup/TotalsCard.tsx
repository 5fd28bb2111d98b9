import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { Matchup } from '../../types/api';
import { GapBar, type GapBarColors } from '../charts/GapBar';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Separator } from '../common/Separator';
import { describeMargin, describeProjection, describeScoreboard } from './matchupText';
import { Scoreboard, type ScoreboardColors } from './Scoreboard';

interface TotalsCardProps {
  matchup: Matchup;
}

const SCOREBOARD_COLORS: ScoreboardColors = {
  teamName: 'primaryText',
  teamTotal: 'primaryText',
  opponent: 'opponent',
};

const GAP_BAR_COLORS: GapBarColors = {
  track: 'trackBackground',
  team: 'chartMark',
  opponent: 'opponent',
  centerMark: 'textPrimary',
};

export function TotalsCard({ matchup }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { team, opponent, margin, projection } = matchup;
  const isFinal = matchup.weekState === 'final';
  return (
    <Card style={styles.card}>
      <View accessible aria-label={describeScoreboard(team, opponent)}>
        <Scoreboard team={team} opponent={opponent} colors={SCOREBOARD_COLORS} />
      </View>
      {margin !== null && <GapBar margin={margin} colors={GAP_BAR_COLORS} />}
      <View style={[styles.marginRow, opponent && styles.centered]}>
        {isFinal && (
          <Badge
            label={t('matchup.final')}
            tone={matchup.result === 'win' ? 'success' : 'neutral'}
          />
        )}
        <AppText variant="rowTitle">{describeMargin(margin, { isFinal })}</AppText>
      </View>
      {projection && (
        <View style={styles.projection}>
          <Separator />
          <AppText variant="footnote" color="textSecondary" style={styles.projectionText}>
            {describeProjection(projection)}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  marginRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  centered: { justifyContent: 'center' },
  projection: { gap: spacing.md, marginTop: spacing.xs },
  projectionText: { textAlign: 'center' },
});
