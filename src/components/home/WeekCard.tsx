import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { createThemedStyles, radii, spacing, usePalette } from '../../theme';
import type { Home } from '../../types/api';
import { AppText } from '../common/AppText';
import { Countdown } from './Countdown';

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

/** Home's gradient card: the week and its countdown, above `children`. */
export function WeekCard({ home, children }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekId } = useDateFormatters();
  return (
    <View style={styles.card}>
      <GradientBackground />
      <View style={styles.header}>
        <AppText variant="rowTitle" color="textOnGradient">
          {t('common.weekOf', { date: formatWeekId(home.weekId) })}
        </AppText>
        {/* The key makes a new week read the clock at once, instead of at the next tick. */}
        <Countdown key={home.weekId} deadlineAt={home.runDeadlineAt} />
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
    gap: spacing.xs,
  },
}));
