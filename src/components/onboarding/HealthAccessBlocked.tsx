import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthAccess } from '../../adapters/health/healthReader';
import { useAdapters } from '../../hooks/contextHooks';
import { useHealthStoreName, type AccessProblem } from '../../hooks/healthHooks';
import { useForegroundEffect } from '../../hooks/lifecycleHooks';
import { logError } from '../../utils/logError';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { OnboardingScreen } from './OnboardingScreen';

interface HealthAccessBlockedProps {
  problem: AccessProblem;
  onAccessChecked: (access: HealthAccess) => void;
  onReviewConsent: () => void;
  onSkip: () => void;
}

export function HealthAccessBlocked({
  problem,
  onAccessChecked,
  onReviewConsent,
  onSkip,
}: HealthAccessBlockedProps): ReactElement {
  const { t } = useTranslation();
  const { healthReader } = useAdapters();
  const storeName = useHealthStoreName();
  const settingsMutation = useMutation({
    mutationFn: (access: HealthAccess) => healthReader.openSettings(access),
    onSuccess: checkAccess,
  });

  function checkAccess(): void {
    if (problem !== 'noConsent') {
      healthReader.getAccess().then(onAccessChecked, (error) => logError('getAccess', error));
    }
  }

  function resolveProblem(): void {
    if (problem === 'noConsent' || problem === 'notRequested') {
      onReviewConsent();
    } else {
      settingsMutation.mutate(problem);
    }
  }

  useForegroundEffect(checkAccess);

  return (
    <OnboardingScreen
      stepNumber={1}
      title={t('health.blockedTitle')}
      paragraph={t('health.blockedParagraph', { storeName })}
      footer={
        <>
          <Button
            label={t(`sync.reconnect.${problem}.action`, { storeName })}
            onPress={resolveProblem}
          />
          <Button label={t('health.continueWithoutRuns')} variant="tonal" onPress={onSkip} />
        </>
      }
    >
      {settingsMutation.isError && <ErrorNotice message={t('sync.reconnect.actionFailed')} />}
      <Notice
        tone="warning"
        icon="heart-dislike"
        message={t(`sync.reconnect.${problem}.message`, { storeName })}
      />
      <Notice tone="neutral" icon="information-circle" message={t('health.canStillBrowse')} />
    </OnboardingScreen>
  );
}
