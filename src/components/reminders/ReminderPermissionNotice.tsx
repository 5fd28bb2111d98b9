import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface ReminderPermissionNoticeProps {
  onOpenSettings: () => void;
}

export function ReminderPermissionNotice({
  onOpenSettings,
}: ReminderPermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon="notifications-off" message={t('reminders.permissionDenied')}>
      <Button label={t('reminders.openSettings')} isCompact onPress={onOpenSettings} />
    </Notice>
  );
}
