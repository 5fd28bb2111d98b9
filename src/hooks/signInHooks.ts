import { useState } from 'react';
import type { AuthProvider } from '../types/api';
import { useSessionManager } from './contextHooks';

interface SignInState {
  /** Never rejects: an error is reported in `failure`. */
  signIn: (provider: AuthProvider) => Promise<void>;
  pendingProvider: AuthProvider | null;
  failure: { provider: AuthProvider; error: unknown } | null;
}

/** This is not a TanStack mutation, because a query client exists only during a session. */
export function useSignIn(): SignInState {
  const sessionManager = useSessionManager();
  const [pendingProvider, setPendingProvider] = useState<AuthProvider | null>(null);
  const [failure, setFailure] = useState<SignInState['failure']>(null);

  async function signIn(provider: AuthProvider): Promise<void> {
    setFailure(null);
    setPendingProvider(provider);
    try {
      await sessionManager.signIn(provider);
    } catch (error) {
      setFailure({ provider, error });
    } finally {
      setPendingProvider(null);
    }
  }

  return { signIn, pendingProvider, failure };
}
