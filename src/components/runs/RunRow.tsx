import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { Run } from '../../types/api';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { MISSING_VALUE } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { RunTagBadge } from './RunTagBadge';
import { buildRunStats, getRunTag } from './runText';

interface RunRowProps {
  run: Run;
}

const ICONS_BY_TYPE: Record<Run['type'], IconName> = {
  outdoor: 'sunny-outline',
  treadmill: 'speedometer-outline',
};

export const RunRow = memo(function RunRow({ run }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { units } = useUser();
  const day = useDateFormatters().formatDay(run.startAt);
  const type = t(`runs.type.${run.type}`);
  const tag = getRunTag(run);
  const stats = buildRunStats(run, ['distance', 'pace', 'score'], units);
  return (
    <Touchable
      label={joinLabelParts([
        day,
        type,
        ...stats.map(({ label, value }) => (value === MISSING_VALUE ? null : `${label} ${value}`)),
        t(`runs.tags.${tag}`),
      ])}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      style={styles.row}
    >
      {!isNarrowLayout && (
        <View style={styles.thumbnail}>
          <Icon name={ICONS_BY_TYPE[run.type]} color="primaryText" />
        </View>
      )}
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle">{t('runs.dayAndType', { day, type })}</AppText>
          <RunTagBadge tag={tag} />
        </View>
        <View style={styles.stats}>
          {stats.map(({ label, value }) => (
            <View key={label} style={styles.stat}>
              <AppText variant="label" style={styles.statValue}>
                {value}
              </AppText>
              <AppText variant="caption" color="textCaption">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 44,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: palette.surfaceVariant,
  },
  description: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stat: { minWidth: 68, gap: 2 },
  statValue: { fontVariant: ['tabular-nums'] },
}));
