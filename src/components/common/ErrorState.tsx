import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../services/api/requestError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={hasErrorCode(error, 'unreachable') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon="refresh" isCompact onPress={onRetry} />
    </EmptyState>
  );
}
