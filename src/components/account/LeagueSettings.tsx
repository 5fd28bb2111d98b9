import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/accountHooks';
import { useAccessProblem, useHealthStoreName, type AccessProblem } from '../../hooks/healthHooks';
import { useReminderSettings } from '../../hooks/reminderHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ErrorNotice } from '../common/ErrorNotice';
import { SettingsRow, SettingsSwitchRow } from '../common/SettingsRow';
import { ReminderPermissionNotice } from '../reminders/ReminderPermissionNotice';
import { SettingsGroup } from './SettingsGroup';

function getHealthStatus(
  problem: AccessProblem | null,
): 'connected' | 'noWorkoutsVisible' | 'disconnected' {
  if (problem === null) {
    return 'connected';
  }
  // Apple Health may be connected and merely empty.
  return problem === 'noWorkoutsVisible' ? problem : 'disconnected';
}

export function LeagueSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isParticipationPaused } = useUser();
  const storeName = useHealthStoreName();
  const healthStatus = getHealthStatus(useAccessProblem());
  const reminders = useReminderSettings();
  return (
    <>
      <SettingsGroup title={t('you.groups.league')}>
        <SettingsRow
          icon="heart"
          label={storeName}
          caption={t(`health.status.${healthStatus}`)}
          onPress={() => navigation.navigate('HealthSettings')}
        />
        <SettingsRow
          icon="pause"
          label={t('you.participation.title')}
          caption={t(`you.participation.${isParticipationPaused ? 'paused' : 'active'}.summary`)}
          onPress={() => navigation.navigate('Participation')}
        />
        <SettingsSwitchRow
          icon="notifications"
          label={t('reminders.title')}
          caption={t('reminders.summary')}
          value={reminders.choice === 'enabled'}
          onChange={reminders.setEnabled}
        />
      </SettingsGroup>
      {reminders.isBlocked && <ReminderPermissionNotice onOpenSettings={reminders.openSettings} />}
      {reminders.error && <ErrorNotice message={getErrorMessage(reminders.error)} />}
    </>
  );
}
