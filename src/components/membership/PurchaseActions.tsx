import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePurchaseMutation } from '../../hooks/membershipHooks';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PurchaseStatusNotice } from './PurchaseStatusNotice';

interface PurchaseActionsProps {
  isConnected: boolean;
  /** A purchase needs the price and terms on the screen. */
  hasOffer: boolean;
  hasTrial: boolean;
}

export function PurchaseActions({
  isConnected,
  hasOffer,
  hasTrial,
}: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const purchaseMutation = usePurchaseMutation();
  const runningAction = purchaseMutation.isPending ? purchaseMutation.variables : null;

  return (
    <>
      {isConnected ? (
        <PurchaseStatusNotice purchaseMutation={purchaseMutation} />
      ) : (
        <Notice tone="warning" icon="cloud-offline" message={t('membership.status.offline')} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t(hasTrial ? 'membership.actions.startTrial' : 'membership.actions.subscribe')}
          isBusy={runningAction === 'purchase'}
          isDisabled={!isConnected || !hasOffer || runningAction === 'restore'}
          onPress={() => purchaseMutation.mutate('purchase')}
        />
        <Button
          label={t('membership.actions.restore')}
          variant="text"
          isCompact
          isBusy={runningAction === 'restore'}
          isDisabled={!isConnected || runningAction === 'purchase'}
          onPress={() => purchaseMutation.mutate('restore')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The text button's touch area already provides the footer's bottom padding.
  buttons: { marginBottom: -spacing.sm },
});
