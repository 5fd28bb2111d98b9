import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { ProfileSaveButton } from '../../components/account/ProfileSaveButton';
import { UnsavedChangesDialog } from '../../components/account/UnsavedChangesDialog';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useUser } from '../../hooks/accountHooks';
import { useProfileForm } from '../../hooks/profileHooks';
import type { RouteProps } from '../../navigation/routeParams';
import { playSuccessHaptic } from '../../utils/haptics';

export function EditProfileScreen({ navigation }: RouteProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, units, timeZone } = useUser();
  const form = useProfileForm({ displayName: displayName ?? '', units, timeZone });

  // An effect, because UnsavedChangesDialog blocks the navigation until it has rendered isSaved.
  useEffect(() => {
    if (form.isSaved) {
      playSuccessHaptic();
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  return (
    <StackScreen title={t('profile.editTitle')}>
      <ScrollContent>
        <ProfileFields form={form} />
      </ScrollContent>
      <ScreenFooter>
        <ProfileSaveButton form={form} />
      </ScreenFooter>
      <UnsavedChangesDialog hasUnsavedChanges={form.isDirty && !form.isSaved} />
    </StackScreen>
  );
}
