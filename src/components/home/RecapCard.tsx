import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useDismissRecapMutation } from '../../hooks/leagueHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import type { Recap } from '../../types/api';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardFooterLink } from '../common/CardFooterLink';
import { CardHeader } from '../common/CardHeader';
import { ErrorNotice } from '../common/ErrorNotice';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { describeTotals } from '../matchup/matchupText';
import { buildRecapHighlights } from './recapHighlights';

interface RecapCardProps {
  recap: Recap;
}

export function RecapCard({ recap }: RecapCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatWeekId } = useDateFormatters();
  const { weekId, result, teamName, opponentName } = recap;
  const dismissMutation = useDismissRecapMutation(weekId);

  if (dismissMutation.isPending || dismissMutation.isSuccess) {
    return null;
  }
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.rowText}>
          <CardHeader
            icon={result === 'win' ? 'trophy' : 'flag'}
            title={t('home.recap.title', { date: formatWeekId(weekId) })}
          />
        </View>
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            color="textCaption"
            label={t('home.recap.dismiss')}
            onPress={() => dismissMutation.mutate()}
          />
        </View>
      </View>
      {dismissMutation.error && <ErrorNotice message={getErrorMessage(dismissMutation.error)} />}
      <View style={styles.result} accessible>
        <AppText variant="title">
          {result && opponentName
            ? t(`home.recap.result.${result}`, { teamName, opponentName })
            : t('home.recap.result.unopposed')}
        </AppText>
        <AppText variant="rowTitle" color={result === 'win' ? 'successText' : 'textSecondary'}>
          {describeTotals(recap.teamTotal, recap.opponentTotal)}
        </AppText>
      </View>
      {buildRecapHighlights(recap).map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={16} color="textCaption" />
          <View style={styles.rowText}>
            <AppText variant="footnote">{text}</AppText>
          </View>
        </View>
      ))}
      <CardFooterLink
        label={t('home.recap.openMatchup')}
        onPress={() => navigation.navigate('Matchup', { weekId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  rowText: { flex: 1 },
  // The negative margin keeps the 44-point touch target from increasing the header's height.
  dismissButton: { margin: -spacing.md },
  result: { gap: spacing.xs },
});
