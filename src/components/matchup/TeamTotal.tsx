import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import type { MatchupTeam } from '../../types/api';
import { formatPoints } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { describeTeamTotal } from './matchupText';

interface TeamTotalProps {
  team: Pick<MatchupTeam, 'name' | 'total'>;
  textAlign: 'left' | 'center' | 'right';
  color: ColorName;
  totalColor?: ColorName;
  totalVariant?: TextVariant;
}

export function TeamTotal({
  team,
  textAlign,
  color,
  totalColor = color,
  totalVariant = 'largeTitle',
}: TeamTotalProps): ReactElement {
  return (
    <View style={styles.column} accessible aria-label={describeTeamTotal(team)}>
      <AppText variant="label" color={color} style={{ textAlign }}>
        {team.name}
      </AppText>
      <AppText
        variant={totalVariant}
        color={totalColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.total, { textAlign }]}
      >
        {formatPoints(team.total)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  total: { fontVariant: ['tabular-nums'] },
});
