import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { i18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { COLORS_BY_TONE, spacing } from '../../theme';
import type { HistoryWeek } from '../../types/api';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { formatPoints, MISSING_VALUE } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { LetterDisc } from '../common/LetterDisc';
import { Touchable } from '../common/Touchable';
import { describeTotals } from '../matchup/matchupText';

interface HistoryRowProps {
  week: HistoryWeek;
  showsYear: boolean;
}

const COLORS_BY_RESULT = {
  win: COLORS_BY_TONE.success,
  loss: COLORS_BY_TONE.error,
  tie: COLORS_BY_TONE.neutral,
};

function describeOpponent({ opponentName, teamTotal }: HistoryWeek): string {
  if (opponentName !== null) {
    return i18n.t('history.week.opponent', { name: opponentName });
  }
  return i18n.t(teamTotal === null ? 'history.week.noTeam' : 'history.week.noOpponent');
}

/** Opens the week's matchup. A week without a team has none. */
export function HistoryRow({ week, showsYear }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { formatWeekId, formatWeekIdWithYear } = useDateFormatters();
  const { weekId, result, teamTotal, opponentTotal } = week;
  const title = describeOpponent(week);
  const date = showsYear ? formatWeekIdWithYear(weekId) : formatWeekId(weekId);
  const totals = teamTotal === null ? null : describeTotals(teamTotal, opponentTotal);
  const adjusted = formatPoints(week.adjusted);
  const hasRun = week.bestRaw > 0;
  return (
    <Touchable
      label={joinLabelParts([
        t('common.weekOf', { date }),
        title,
        result && t(`history.week.result.${result}`),
        totals,
        hasRun ? t('history.week.ownScoreLabel', { adjusted }) : t('history.week.noRun'),
      ])}
      disabled={teamTotal === null}
      onPress={() => navigation.navigate('Matchup', { weekId })}
      style={styles.row}
    >
      <LetterDisc
        letter={result ? t(`history.week.resultLetter.${result}`) : MISSING_VALUE}
        colors={result ? COLORS_BY_RESULT[result] : COLORS_BY_TONE.neutral}
      />
      <View style={styles.description}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textCaption">
          {totals === null ? date : [date, totals].join(isNarrowLayout ? '\n' : ' · ')}
        </AppText>
      </View>
      <View style={styles.ownScore}>
        <AppText
          variant="statistic"
          maxFontSizeMultiplier={1.5}
          color={hasRun ? 'textPrimary' : 'textCaption'}
        >
          {hasRun ? adjusted : MISSING_VALUE}
        </AppText>
        <AppText variant="caption" color="textCaption" maxFontSizeMultiplier={1.3}>
          {t(hasRun ? 'history.week.ownScore' : 'history.week.noRun')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  description: { flex: 1, gap: 2 },
  ownScore: { alignItems: 'flex-end' },
});
