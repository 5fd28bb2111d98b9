import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthConsentButton } from '../../components/account/HealthConsentButton';
import { HealthDisclosure } from '../../components/account/HealthDisclosure';
import { WithdrawConsentButton } from '../../components/account/WithdrawConsentButton';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ReconnectCard } from '../../components/sync/ReconnectCard';
import { useUser } from '../../hooks/accountHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useAccessProblem, useHealthStoreName } from '../../hooks/healthHooks';
import { useRunSync } from '../../hooks/syncHooks';

function ConnectionStatus(): ReactElement {
  const { t } = useTranslation();
  const { healthConsentAt } = useUser();
  const { healthAccess } = useRunSync();
  const problem = useAccessProblem();
  const { formatLongDate } = useDateFormatters();

  if (healthConsentAt === null) {
    return (
      <Notice
        tone="warning"
        icon="heart-dislike"
        title={t('health.blockedTitle')}
        message={t('health.noConsentMessage')}
      />
    );
  }
  if (problem) {
    return <ReconnectCard />;
  }
  return (
    <>
      <Notice
        tone="success"
        icon="checkmark-circle"
        title={t('health.status.connected')}
        message={t('health.connectedMessage', { date: formatLongDate(healthConsentAt) })}
      />
      {healthAccess === 'grantedWithoutHeartRate' && (
        <Notice tone="neutral" icon="pulse" message={t('health.withoutHeartRate')} />
      )}
    </>
  );
}

export function HealthSettingsScreen(): ReactElement {
  const { healthConsentAt } = useUser();
  return (
    <StackScreen title={useHealthStoreName()}>
      <ScrollContent>
        <ConnectionStatus />
        <HealthDisclosure />
      </ScrollContent>
      <ScreenFooter>
        {healthConsentAt === null ? <HealthConsentButton /> : <WithdrawConsentButton />}
      </ScreenFooter>
    </StackScreen>
  );
}
