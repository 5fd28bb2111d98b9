import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FeatureRow } from '../../components/common/FeatureRow';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useParticipationMutation, useUser, useUserQuery } from '../../hooks/accountHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSuccessHaptic } from '../../utils/haptics';

export function ParticipationScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'you.participation' });
  const { isParticipationPaused, nextAssignmentWeekId } = useUser();
  const mutation = useParticipationMutation();
  const state = isParticipationPaused ? 'paused' : 'active';
  const date = useDateFormatters().formatLongWeekId(nextAssignmentWeekId);

  // Refetches the user, because the effective date moves when the server opens a week.
  useUserQuery();

  function toggleParticipation(): void {
    mutation.mutate(
      { isParticipationPaused: !isParticipationPaused },
      { onSuccess: playSuccessHaptic },
    );
  }

  return (
    <StackScreen title={t('title')}>
      <ScrollContent>
        <Card variant="tinted">
          <AppText variant="title" role="heading">
            {t(`${state}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`${state}.message`)}</AppText>
        </Card>
        <Card>
          <FeatureRow
            icon="calendar"
            title={t(`${state}.dateTitle`, { date })}
            description={t(`${state}.dateDescription`)}
          />
          <FeatureRow
            icon="trending-up"
            title={t('baselineTitle')}
            description={t('baselineDescription')}
          />
          <FeatureRow icon="card" title={t('billingTitle')} description={t('billingDescription')} />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {mutation.error && <ErrorNotice message={getErrorMessage(mutation.error)} />}
        {mutation.isSuccess && (
          <Notice
            tone="success"
            icon="checkmark-circle"
            message={t(`${state}.confirmation`, { date })}
          />
        )}
        <Button
          label={t(`${state}.action`)}
          isBusy={mutation.isPending}
          onPress={toggleParticipation}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
