import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useHomeQuery } from '../../hooks/leagueHooks';
import { useReminderSettings } from '../../hooks/reminderHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { ErrorNotice } from '../common/ErrorNotice';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

/** Offers reminders once a run has counted, until the runner answers. */
export function ReminderOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const { membershipState } = useUser();
  const { data: home } = useHomeQuery();
  const { choice, isBlocked, error, setEnabled, openSettings } = useReminderSettings();
  const [hasAcceptedOffer, setHasAcceptedOffer] = useState(false);

  function acceptOffer(): void {
    setHasAcceptedOffer(true);
    setEnabled(true);
  }

  if (hasAcceptedOffer && isBlocked) {
    return <ReminderPermissionNotice onOpenSettings={openSettings} />;
  }
  if (choice !== 'undecided' || !home?.bestRun) {
    return null;
  }
  return (
    <Card>
      <CardHeader icon="notifications" title={t('reminders.offer.title')} />
      <AppText color="textSecondary">
        {t('reminders.offer.message')}
        {membershipState === 'trial' && ` ${t('reminders.offer.trialMessage')}`}
      </AppText>
      {error && <ErrorNotice message={getErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button label={t('reminders.offer.accept')} isCompact onPress={acceptOffer} />
        <Button
          label={t('reminders.offer.decline')}
          variant="text"
          isCompact
          onPress={() => setEnabled(false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.md },
});
