import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FeatureRow } from '../../components/common/FeatureRow';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/form/TextField';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useDeleteAccountMutation } from '../../hooks/accountHooks';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { useManageMembershipMutation } from '../../hooks/membershipHooks';
import { getErrorMessage } from '../../i18n/errorMessages';

const DELETION_EFFECTS = [
  { name: 'data', icon: 'trash' },
  { name: 'team', icon: 'people' },
  { name: 'health', icon: 'heart' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const manageMutation = useManageMembershipMutation();
  const deleteMutation = useDeleteAccountMutation();
  const [confirmation, setConfirmation] = useState('');
  const expectedWord = t('you.deletion.confirmationWord');
  // NFKC converts the full-width letters of East Asian keyboards.
  const isConfirmed = confirmation.normalize('NFKC').trim().toUpperCase() === expectedWord;

  return (
    <StackScreen title={t('you.deletion.title')}>
      <ScrollContent>
        <Notice
          tone="warning"
          icon="warning"
          title={t('you.deletion.billingTitle')}
          message={t('you.deletion.billingMessage')}
        >
          <Button
            label={t('you.membership.manage')}
            isCompact
            onPress={() => manageMutation.mutate()}
          />
        </Notice>
        {manageMutation.isError && <ErrorNotice message={t('you.membership.openFailed')} />}
        <Card>
          {DELETION_EFFECTS.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={t(`you.deletion.${name}Title`)}
              description={t(`you.deletion.${name}Description`, { storeName })}
            />
          ))}
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <TextField
          label={t('you.deletion.confirmationLabel', { word: expectedWord })}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="done"
        />
        {deleteMutation.error && <ErrorNotice message={getErrorMessage(deleteMutation.error)} />}
        <Button
          label={t('you.deletion.confirm')}
          variant="destructive"
          isDisabled={!isConfirmed}
          isBusy={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate()}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
