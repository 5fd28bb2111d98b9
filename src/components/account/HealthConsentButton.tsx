import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HealthAccess } from '../../adapters/health/healthReader';
import { useHealthConsentMutation } from '../../hooks/healthHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

interface HealthConsentButtonProps {
  /** Receives the outcome of the system's permission prompt. */
  onConsentSaved?: (access: HealthAccess) => void;
}

export function HealthConsentButton({ onConsentSaved }: HealthConsentButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useHealthConsentMutation();
  return (
    <>
      {mutation.error && <ErrorNotice message={getErrorMessage(mutation.error)} />}
      <AppText variant="footnote" color="textSecondary" style={styles.statement}>
        {t('health.consentStatement')}
      </AppText>
      {/* App Review requires a neutral label on the button that precedes the system prompt. */}
      <Button
        label={t('health.continue')}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: onConsentSaved })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statement: { textAlign: 'center' },
});
