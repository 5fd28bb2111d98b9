import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useUserQuery } from '../hooks/accountHooks';
import { UserSessionContext, useSessionManager } from '../hooks/contextHooks';
import { usePreferencesQuery } from '../hooks/preferenceHooks';
import { AccountLoadingScreen } from '../screens/account/AccountLoadingScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { useAppearanceStore } from '../stores/appearanceStore';
import { HideSplashScreen } from './HideSplashScreen';
import { SignedInNavigator } from './SignedInNavigator';

function UserLoader(): ReactElement | null {
  const isRestoringCache = useIsRestoring();
  const userQuery = useUserQuery();
  const preferencesQuery = usePreferencesQuery();

  if (userQuery.data && preferencesQuery.data) {
    return (
      <HideSplashScreen>
        <SignedInNavigator preferences={preferencesQuery.data} />
      </HideSplashScreen>
    );
  }
  // The splash screen stays visible during storage reads, but not during a network request.
  if (isRestoringCache || preferencesQuery.isPending) {
    return null;
  }
  const { error, refetch } = userQuery.data ? preferencesQuery : userQuery;
  return (
    <HideSplashScreen>
      <AccountLoadingScreen error={error} onRetry={() => void refetch()} />
    </HideSplashScreen>
  );
}

/** Renders nothing until the stored session and appearance are read, to avoid a flicker. */
export function SessionGate(): ReactElement | null {
  const { store, restoreSession } = useSessionManager();
  const { status, userSession } = useStore(store);
  const isAppearanceRestored = useAppearanceStore((state) => state.isRestored);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    restoreSession().catch(showBoundary);
  }, [restoreSession, showBoundary]);

  if (status === 'restoring' || !isAppearanceRestored) {
    return null;
  }
  if (!userSession) {
    return (
      <HideSplashScreen>
        <WelcomeScreen hasSessionExpired={status === 'expired'} />
      </HideSplashScreen>
    );
  }
  return (
    <UserSessionContext value={userSession}>
      <PersistQueryClientProvider
        client={userSession.queryClient}
        persistOptions={userSession.persistOptions}
        // The cache is saved with a delay, so restored data can look fresh and lack the last update.
        onSuccess={() => userSession.queryClient.invalidateQueries({ refetchType: 'none' })}
      >
        <UserLoader />
      </PersistQueryClientProvider>
    </UserSessionContext>
  );
}
