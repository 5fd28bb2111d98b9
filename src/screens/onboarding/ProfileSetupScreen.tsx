import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { ProfileSaveButton } from '../../components/account/ProfileSaveButton';
import { SignOutButton } from '../../components/account/SignOutButton';
import { OnboardingScreen } from '../../components/onboarding/OnboardingScreen';
import { useUser } from '../../hooks/accountHooks';
import { useProfileForm } from '../../hooks/profileHooks';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const form = useProfileForm({
    displayName: '',
    units: getLocales()[0].measurementSystem === 'metric' ? 'km' : 'mi',
    timeZone: getCalendars()[0].timeZone ?? user.timeZone,
  });
  return (
    <OnboardingScreen
      stepNumber={2}
      title={t('profile.setupTitle')}
      paragraph={t('profile.setupParagraph')}
      footer={<ProfileSaveButton form={form} />}
    >
      <ProfileFields form={form} />
      <SignOutButton />
    </OnboardingScreen>
  );
}
