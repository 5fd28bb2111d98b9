import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useManageMembershipMutation } from '../../hooks/membershipHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LegalLinks } from '../account/LegalLinks';
import { SignOutButton } from '../account/SignOutButton';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

interface AccountActionsProps {
  /** A subscription that lapsed after a failed payment is repaired on the store's page. */
  canManageMembership: boolean;
}

/** The actions of the You tab that a runner without a membership must still reach. */
export function AccountActions({ canManageMembership }: AccountActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const manageMutation = useManageMembershipMutation();
  return (
    <>
      {canManageMembership && (
        <Button
          label={t('you.membership.manage')}
          variant="tonal"
          isCompact
          onPress={() => manageMutation.mutate()}
        />
      )}
      {manageMutation.isError && <ErrorNotice message={t('you.membership.openFailed')} />}
      <View>
        <LegalLinks />
        <View style={styles.row}>
          <SignOutButton />
          <Button
            label={t('you.deletion.title')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
