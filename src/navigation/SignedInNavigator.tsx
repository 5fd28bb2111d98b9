import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useUser } from '../hooks/accountHooks';
import { usePurchaseResubmission } from '../hooks/membershipHooks';
import { useReminderScheduling } from '../hooks/reminderHooks';
import { useSyncTriggers } from '../hooks/syncHooks';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { HealthSettingsScreen } from '../screens/account/HealthSettingsScreen';
import { ParticipationScreen } from '../screens/account/ParticipationScreen';
import { MatchupScreen } from '../screens/league/MatchupScreen';
import { ScoringGuideScreen } from '../screens/league/ScoringGuideScreen';
import { HealthConsentScreen } from '../screens/onboarding/HealthConsentScreen';
import { MembershipScreen } from '../screens/onboarding/MembershipScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { RunDetailScreen } from '../screens/runs/RunDetailScreen';
import { SyncHelpScreen } from '../screens/runs/SyncHelpScreen';
import type { UserPreferences } from '../services/userPreferences';
import { useIsDarkMode, usePalette } from '../theme';
import type { User } from '../types/api';
import { isMember } from '../utils/membership';
import { MainTabs } from './MainTabs';
import type { StackParams } from './routeParams';

interface SignedInNavigatorProps {
  preferences: UserPreferences;
}

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useIsDarkMode(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.textPrimary,
      border: palette.outline,
      notification: palette.primary,
    },
  };
}

/** `user` and `preferences` are persisted, so a restart resumes the same onboarding step. */
function renderScreens(user: User, preferences: UserPreferences): ReactElement {
  if (user.displayName === null) {
    return preferences.hasCompletedHealthStep ? (
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    ) : (
      <Stack.Screen name="HealthConsent" component={HealthConsentScreen} />
    );
  }
  if (!isMember(user)) {
    return <Stack.Screen name="Membership" component={MembershipScreen} />;
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Matchup" component={MatchupScreen} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      <Stack.Screen name="ScoringGuide" component={ScoringGuideScreen} />
      <Stack.Screen name="SyncHelp" component={SyncHelpScreen} />
      <Stack.Screen name="HealthSettings" component={HealthSettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Participation" component={ParticipationScreen} />
    </>
  );
}

export function SignedInNavigator({ preferences }: SignedInNavigatorProps): ReactElement {
  const user = useUser();
  useSyncTriggers();
  usePurchaseResubmission();
  useReminderScheduling();
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {renderScreens(user, preferences)}
        {/* navigationKey removes this route when a membership change replaces the others. */}
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          navigationKey={String(isMember(user))}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
