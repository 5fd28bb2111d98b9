import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ScrollContent } from '../layout/ScrollContent';
import { StepProgress } from './StepProgress';

interface OnboardingScreenProps {
  /** Starts at 1. Without it, the screen shows no progress bar. */
  stepNumber?: number;
  title: string;
  paragraph: string;
  footer: ReactNode;
  children: ReactNode;
}

const STEP_COUNT = 3;

export function OnboardingScreen({
  stepNumber,
  title,
  paragraph,
  footer,
  children,
}: OnboardingScreenProps): ReactElement {
  return (
    <ScreenFrame>
      {stepNumber !== undefined && <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />}
      <ScrollContent>
        <View style={styles.introduction}>
          <AppText variant="largeTitle" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{paragraph}</AppText>
        </View>
        {children}
      </ScrollContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.lg, marginBottom: spacing.sm },
});
