import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { SyncHelpLink } from './SyncHelpLink';
import type { WeekSection } from './weekSections';

interface WeekSectionHeaderProps {
  section: WeekSection;
  isFirst: boolean;
  /** The list could not be refreshed, so its current week may have ended. */
  isOutdated: boolean;
}

const MAX_AGE_WITHOUT_YEAR_IN_WEEKS = 26;

export function WeekSectionHeader({
  section: { key: weekId, ageInWeeks },
  isFirst,
  isOutdated,
}: WeekSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekId, formatWeekIdWithYear } = useDateFormatters();
  const date =
    ageInWeeks > MAX_AGE_WITHOUT_YEAR_IN_WEEKS
      ? formatWeekIdWithYear(weekId)
      : formatWeekId(weekId);
  return (
    <View style={[styles.header, !isFirst && styles.afterCard]}>
      <AppText variant="groupLabel" color="textCaption" role="heading">
        {ageInWeeks === 0 && !isOutdated ? t('runs.thisWeek') : t('common.weekOf', { date })}
      </AppText>
      {isFirst && <SyncHelpLink />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  afterCard: { marginTop: spacing.sm },
});
