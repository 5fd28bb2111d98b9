import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionManager, useUserSession } from '../../hooks/contextHooks';
import { useRunSync } from '../../hooks/syncHooks';
import { logError } from '../../utils/logError';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SettingsRow } from '../common/SettingsRow';

interface SignOutButtonProps {
  variant?: 'text' | 'settingsRow';
}

/** Signing out erases the upload queue, so it asks first when the queue holds runs. */
export function SignOutButton({ variant = 'text' }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const userSession = useUserSession();
  const { unsentRunCount } = useRunSync();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const label = t('you.signOut.action');

  function signOut(): void {
    sessionManager.signOut(userSession).catch((error) => logError('signOut', error));
  }

  function requestSignOut(): void {
    if (unsentRunCount > 0) {
      setIsWarningVisible(true);
    } else {
      signOut();
    }
  }

  return (
    <>
      {variant === 'text' ? (
        <Button label={label} variant="text" isCompact onPress={requestSignOut} />
      ) : (
        <SettingsRow icon="log-out" label={label} trailingIcon={null} onPress={requestSignOut} />
      )}
      <ConfirmDialog
        isVisible={isWarningVisible}
        title={t('you.signOut.title')}
        message={t('you.signOut.unsentRuns', { count: unsentRunCount })}
        confirmLabel={t('you.signOut.confirm')}
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  );
}
