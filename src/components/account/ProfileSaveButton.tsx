import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/profileHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

interface ProfileSaveButtonProps {
  form: ProfileForm;
}

export function ProfileSaveButton({ form }: ProfileSaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {form.formError && <ErrorNotice message={getErrorMessage(form.formError)} />}
      <Button label={t('profile.save')} isBusy={form.isSaving} onPress={form.submitForm} />
    </>
  );
}
