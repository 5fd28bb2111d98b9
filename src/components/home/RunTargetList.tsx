import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { i18n } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { RunTarget } from '../../types/api';
import {
  formatDistance,
  formatPace,
  formatPoints,
  formatSignedPoints,
} from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';

interface RunTargetListProps {
  targets: readonly RunTarget[];
}

const ICONS_BY_KIND: Record<RunTarget['kind'], IconName> = {
  farther: 'trail-sign',
  faster: 'speedometer',
  usual: 'repeat',
  fartherThanUsual: 'trail-sign',
  fasterThanUsual: 'speedometer',
  longRunPace: 'trail-sign',
  firstMile: 'footsteps',
};

function RunTargetRow({ target }: { target: RunTarget }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useUser();
  const isNarrowLayout = useIsNarrowLayout();
  const kind = t(`home.targets.kind.${target.kind}`);
  const run = t('home.run', {
    distance: formatDistance(target.distanceMi, units, 1),
    pace: formatPace(target.paceSecPerMi, units),
  });
  return (
    <View
      style={styles.row}
      accessible
      aria-label={t('home.targets.label', { kind, run, points: formatPoints(target.pointGain) })}
    >
      {!isNarrowLayout && <IconDisc icon={ICONS_BY_KIND[target.kind]} size={32} />}
      <View style={styles.description}>
        <AppText variant="heading">{run}</AppText>
        <AppText variant="caption" color="textCaption">
          {kind}
        </AppText>
      </View>
      {target.pointGain > 0 && (
        <Badge label={formatSignedPoints(target.pointGain)} tone="success" />
      )}
    </View>
  );
}

function describeOutcome(targets: readonly RunTarget[]): string {
  if (targets.every((target) => target.takesLead)) {
    return i18n.t('home.targets.leadIntro', { count: targets.length });
  }
  const addsPoints = targets.some((target) => target.pointGain > 0);
  return i18n.t(addsPoints ? 'home.targets.gainIntro' : 'home.targets.noGainIntro');
}

export function RunTargetList({ targets }: RunTargetListProps): ReactElement | null {
  const styles = useStyles();
  if (targets.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <AppText color="textSecondary">{describeOutcome(targets)}</AppText>
      {targets.map((target) => (
        <RunTargetRow key={target.kind} target={target} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.notice,
    backgroundColor: palette.surface,
  },
  description: { flex: 1, gap: 2 },
}));
