import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../../theme';
import { AppText } from '../common/AppText';

interface StepProgressProps {
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
      <AppText variant="label" color="textCaption" style={styles.label}>
        {t('common.stepProgress', { stepNumber, stepCount })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: palette.outline },
  reachedSegment: { backgroundColor: palette.primary },
  label: { marginLeft: spacing.sm },
}));
