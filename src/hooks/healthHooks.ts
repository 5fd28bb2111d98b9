import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isHealthLinked, type HealthAccess } from '../adapters/health/healthReader';
import { useHealthAccessMutation, useUser } from './accountHooks';
import { useAdapters } from './contextHooks';
import { useRunSync } from './syncHooks';

/** Why no runs can be read. */
export type AccessProblem =
  'noConsent' | Exclude<HealthAccess, 'granted' | 'grantedWithoutHeartRate'>;

/** "Apple Health" or "Health Connect". */
export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`common.healthStore.${useAdapters().healthReader.storeKind}`);
}

export function useAccessProblem(): AccessProblem | null {
  const { healthConsentAt } = useUser();
  const { healthAccess } = useRunSync();
  if (healthConsentAt === null) {
    return 'noConsent';
  }
  return healthAccess === null || isHealthLinked(healthAccess) ? null : healthAccess;
}

/** Shows the system's permission prompt, then records the consent and the prompt's outcome. */
export function useHealthConsentMutation(): UseMutationResult<HealthAccess, Error, void> {
  const { healthReader } = useAdapters();
  const { mutateAsync: saveAccess } = useHealthAccessMutation();
  return useMutation({
    mutationFn: async () => {
      const access = await healthReader.requestAccess();
      await saveAccess({ hasConsent: true, healthLinked: isHealthLinked(access) });
      return access;
    },
  });
}
