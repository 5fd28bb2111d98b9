import { useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { isHealthLinked, type HealthAccess } from '../../adapters/health/healthReader';
import { HealthConsentButton } from '../../components/account/HealthConsentButton';
import { HealthDisclosure } from '../../components/account/HealthDisclosure';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/common/Button';
import { HealthAccessBlocked } from '../../components/onboarding/HealthAccessBlocked';
import { OnboardingScreen } from '../../components/onboarding/OnboardingScreen';
import { useHealthStoreName, type AccessProblem } from '../../hooks/healthHooks';
import { usePreferencesMutation } from '../../hooks/preferenceHooks';

export function HealthConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const { showBoundary } = useErrorBoundary();
  const { mutate: savePreferences } = usePreferencesMutation();
  const [problem, setProblem] = useState<AccessProblem | null>(null);

  function completeStep(): void {
    savePreferences({ hasCompletedHealthStep: true }, { onError: showBoundary });
  }

  function handleAccess(access: HealthAccess): void {
    if (isHealthLinked(access)) {
      completeStep();
    } else {
      setProblem(access);
    }
  }

  if (problem) {
    return (
      <HealthAccessBlocked
        problem={problem}
        onAccessChecked={handleAccess}
        onReviewConsent={() => setProblem(null)}
        onSkip={completeStep}
      />
    );
  }
  return (
    <OnboardingScreen
      stepNumber={1}
      title={t('health.consentTitle', { storeName })}
      paragraph={t('health.consentParagraph', { storeName })}
      footer={
        <>
          <HealthConsentButton onConsentSaved={handleAccess} />
          <Button
            label={t('health.decline')}
            variant="text"
            isCompact
            onPress={() => setProblem('noConsent')}
          />
        </>
      }
    >
      <HealthDisclosure />
      <SignOutButton />
    </OnboardingScreen>
  );
}
