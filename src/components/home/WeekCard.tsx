import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { createThemedStyles, radii, spacing, usePalette } from '../../theme';
import type { Home } from '../../types/api';
import { AppText } from '../common/AppText';
import { useCountdownText } from './useCountdownText';

interface WeekCardProps {
  home: Pick<Home, 'weekId' | 'runDeadlineAt'>;
  children: ReactNode;
}

function GradientBackground(): ReactElement {
  const palette = usePalette();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="weekCardGradient" x1={0} y1={0} x2={1} y2={0.5}>
            <Stop offset={0} stopColor={palette.gradientStart} />
            <Stop offset={0.5} stopColor={palette.gradientMiddle} />
            <Stop offset={1} stopColor={palette.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#weekCardGradient)" />
      </Svg>
    </View>
  );
}

/** A separate component, so that a tick rerenders no other text. */
function Countdown({ deadlineAt }: { deadlineAt: string }): ReactElement {
  return (
    <AppText variant="label" color="highlightOnGradient">
      {useCountdownText(deadlineAt)}
    </AppText>
  );
}

/** Home's gradient card: the week and its countdown, above `children`. */
export function WeekCard({ home, children }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekId } = useDateFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={styles.card}>
      <GradientBackground />
      <View style={styles.header}>
        <AppText variant={isNarrowLayout ? 'label' : 'rowTitle'} color="textOnGradient">
          {t('common.weekOf', { date: formatWeekId(home.weekId) })}
        </AppText>
        <Countdown deadlineAt={home.runDeadlineAt} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.gradientMiddle,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
