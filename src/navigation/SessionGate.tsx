import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { QueryContent } from '../components/common/QueryContent';
import { useUserQuery } from '../hooks/accountHooks';
import { UserSessionContext, useSessionManager } from '../hooks/appContexts';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { SignedInNavigator } from './SignedInNavigator';

function UserLoader(): ReactElement {
  return (
    <QueryContent query={useUserQuery()} skeleton={null}>
      {() => <SignedInNavigator />}
    </QueryContent>
  );
}

/** Draws nothing until the stored session has been read, so Welcome never flashes. */
export function SessionGate(): ReactElement | null {
  const { store, restoreSession } = useSessionManager();
  const { status, userSession } = useStore(store);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    restoreSession().catch(showBoundary);
  }, [restoreSession, showBoundary]);

  if (status === 'restoring') {
    return null;
  }
  if (!userSession) {
    return <WelcomeScreen />;
  }
  return (
    <UserSessionContext value={userSession}>
      <PersistQueryClientProvider
        client={userSession.queryClient}
        persistOptions={userSession.persistOptions}
      >
        <UserLoader />
      </PersistQueryClientProvider>
    </UserSessionContext>
  );
}
