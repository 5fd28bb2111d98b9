import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface UnsavedChangesDialogProps {
  hasUnsavedChanges: boolean;
}

/** Intercepts the back button, the back gesture and Android's back action. */
export function UnsavedChangesDialog({
  hasUnsavedChanges,
}: UnsavedChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
