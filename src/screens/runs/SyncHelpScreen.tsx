import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ReconnectCard } from '../../components/sync/ReconnectCard';
import { RejectedRunsNotice } from '../../components/sync/RejectedRunsNotice';
import { SharingGuideList } from '../../components/sync/SharingGuideList';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';

export function SyncHelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('sync.help.title')}>
      <ScrollContent>
        <ReconnectCard hasHelpLink={false} />
        <RejectedRunsNotice isDismissible={false} />
        <SyncStatusCard />
        <SharingGuideList />
      </ScrollContent>
    </StackScreen>
  );
}
