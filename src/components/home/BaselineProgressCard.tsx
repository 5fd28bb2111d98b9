import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';

interface BaselineProgressCardProps {
  baselineWeek: number;
}

const BASELINE_WEEKS = [1, 2, 3];

export function BaselineProgressCard({ baselineWeek }: BaselineProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <CardHeader icon="trending-up" title={t('common.baselineWeek', { week: baselineWeek })} />
      <View style={styles.segments}>
        {BASELINE_WEEKS.map((week) => (
          <View key={week} style={[styles.segment, week <= baselineWeek && styles.reached]} />
        ))}
      </View>
      <AppText variant="footnote" color="textSecondary">
        {t('home.baselineProgress')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.primary },
}));
