import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type TextVariant } from '../../theme';
import { formatPoints } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import type { TeamScore } from './matchupText';

export type ScoreboardColors = Record<'teamName' | 'teamTotal' | 'opponent', ColorName>;

interface ScoreboardProps {
  team: TeamScore;
  opponent: TeamScore | null;
  colors: ScoreboardColors;
  teamTotalVariant?: TextVariant;
}

interface TotalProps {
  total: number;
  color: ColorName;
  variant?: TextVariant;
}

function Total({ total, color, variant = 'largeTitle' }: TotalProps): ReactElement {
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.total}
    >
      {formatPoints(total)}
    </AppText>
  );
}

/** Names and totals are separate rows, so that a long name takes no width from a total. */
export function Scoreboard({
  team,
  opponent,
  colors,
  teamTotalVariant,
}: ScoreboardProps): ReactElement {
  return (
    <View>
      <View style={styles.names}>
        <AppText variant="label" color={colors.teamName} style={styles.teamName}>
          {team.name}
        </AppText>
        {opponent && (
          <AppText variant="label" color={colors.opponent} style={styles.opponentName}>
            {opponent.name}
          </AppText>
        )}
      </View>
      <View style={styles.totals}>
        <Total total={team.total} color={colors.teamTotal} variant={teamTotalVariant} />
        {opponent && <Total total={opponent.total} color={colors.opponent} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  teamName: { flex: 1 },
  opponentName: { flex: 1, textAlign: 'right' },
  totals: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
