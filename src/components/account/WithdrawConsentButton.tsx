import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthAccessMutation } from '../../hooks/accountHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function WithdrawConsentButton(): ReactElement {
  const { t } = useTranslation();
  const mutation = useHealthAccessMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    mutation.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Button label={t('health.withdraw.action')} variant="destructive" onPress={openDialog} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('health.withdraw.title')}
        message={t('health.withdraw.message')}
        confirmLabel={t('health.withdraw.confirm')}
        isDestructive
        isBusy={mutation.isPending}
        errorMessage={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate({ hasConsent: false, healthLinked: false })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
