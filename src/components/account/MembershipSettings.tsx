import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/accountHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useManageMembershipMutation } from '../../hooks/membershipHooks';
import { ErrorNotice } from '../common/ErrorNotice';
import { SettingsRow } from '../common/SettingsRow';
import { SettingsGroup } from './SettingsGroup';

export function MembershipSettings(): ReactElement {
  const { t } = useTranslation();
  const { membershipState, trialEndsAt } = useUser();
  const { formatLongDate } = useDateFormatters();
  const manageMutation = useManageMembershipMutation();
  const caption =
    membershipState === 'trial' && trialEndsAt !== null
      ? t('you.membership.trial', { date: formatLongDate(trialEndsAt) })
      : t('you.membership.active');
  return (
    <>
      <SettingsGroup title={t('you.groups.membership')}>
        <SettingsRow
          icon="card"
          label={t('you.membership.manage')}
          caption={caption}
          trailingIcon="open-outline"
          onPress={() => manageMutation.mutate()}
        />
      </SettingsGroup>
      {manageMutation.isError && <ErrorNotice message={t('you.membership.openFailed')} />}
    </>
  );
}
