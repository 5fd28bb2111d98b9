import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useBillingStoreName, type PurchaseMutation } from '../../hooks/membershipHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { isTransientError, RequestError } from '../../services/api/requestError';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

interface PurchaseStatusNoticeProps {
  purchaseMutation: PurchaseMutation;
}

/** Explains why the last purchase or restore left the runner without a membership. */
export function PurchaseStatusNotice({
  purchaseMutation: { data: outcome, error, variables: action },
}: PurchaseStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const storeName = useBillingStoreName();
  const outcomeMessage =
    outcome && outcome !== 'member' ? t(`membership.status.${outcome}`, { storeName }) : null;

  useEffect(() => {
    if (outcomeMessage) {
      AccessibilityInfo.announceForAccessibility(outcomeMessage);
    }
  }, [outcomeMessage]);

  // The server is called only after the store has completed the purchase.
  if (isTransientError(error)) {
    return <ErrorNotice message={t('membership.status.unconfirmed')} />;
  }
  if (error instanceof RequestError) {
    return <ErrorNotice message={getErrorMessage(error)} />;
  }
  if (error) {
    return <ErrorNotice message={t(`membership.status.${action}Failed`, { storeName })} />;
  }
  if (!outcomeMessage) {
    return null;
  }
  return outcome === 'pending' ? (
    <Notice tone="warning" icon="time" message={outcomeMessage} />
  ) : (
    <Notice tone="neutral" icon="information-circle" message={outcomeMessage} />
  );
}
