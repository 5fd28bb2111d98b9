import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../adapters/adapters';
import type { StoredSession } from '../adapters/tokenStorage';
import type { AuthProvider } from '../types/api';
import { logError } from '../utils/logError';
import { deleteUser } from './api/accountApi';
import { createSession, revokeSession } from './api/authApi';
import { createHttpClient } from './api/httpClient';
import { queryKeys } from './queryCache';
import { createUserSession, type UserSession } from './userSession';

export interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  userSession: UserSession | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session, unless a session has been opened or closed since launch. */
  restoreSession: () => Promise<void>;
  /** Resolves without a session when the runner cancels on the provider's page. */
  signIn: (provider: AuthProvider) => Promise<void>;
  signOut: (userSession: UserSession) => Promise<void>;
  deleteAccount: (userSession: UserSession) => Promise<void>;
}

export function createSessionManager(adapters: Adapters): SessionManager {
  const { apiBaseUrl, httpAdapter, identityProvider, reminderScheduler, tokenStorage } = adapters;
  const store = createStore<SessionState>(() => ({ status: 'restoring', userSession: null }));

  function openSession(storedSession: StoredSession): UserSession {
    const userSession = createUserSession(adapters, storedSession, (errorCode) => {
      if (errorCode === 'accountDeleted') {
        // Covers a lost response to DELETE /me and a deletion from another device.
        eraseSession(userSession).catch((error) => logError('eraseSession', error));
      } else {
        // The user's stored data is kept, so queued runs are sent after the next sign-in.
        closeSession(userSession, 'expired').catch((error) => logError('closeSession', error));
      }
    });
    store.setState({ status: 'signedIn', userSession });
    return userSession;
  }

  async function closeSession(
    userSession: UserSession,
    status: 'signedOut' | 'expired',
  ): Promise<void> {
    // A late 401 of an earlier session must not close the current one.
    if (store.getState().userSession !== userSession) {
      return;
    }
    userSession.dispose();
    store.setState({ status, userSession: null });
    await Promise.all([tokenStorage.deleteSession(), reminderScheduler.replaceReminders([])]);
  }

  async function eraseSession(userSession: UserSession): Promise<void> {
    await Promise.all([closeSession(userSession, 'signedOut'), userSession.storage.eraseItems()]);
  }

  async function restoreSession(): Promise<void> {
    const storedSession = await tokenStorage.readSession();
    if (store.getState().status !== 'restoring') {
      return;
    }
    if (storedSession) {
      openSession(storedSession);
    } else {
      store.setState({ status: 'signedOut' });
    }
  }

  async function signIn(provider: AuthProvider): Promise<void> {
    const identity = await identityProvider.requestIdentity(provider);
    if (!identity) {
      return;
    }
    const { sessionToken, user } = await createSession(
      createHttpClient({ apiBaseUrl, httpAdapter }),
      identity,
    );
    const storedSession = { sessionToken, userId: user.id };
    await tokenStorage.writeSession(storedSession);
    openSession(storedSession).queryClient.setQueryData(queryKeys.user, user);
  }

  async function signOut(userSession: UserSession): Promise<void> {
    // Signing out works offline. The token is erased here and then expires on the server.
    revokeSession(userSession.http).catch((error) => logError('revokeSession', error));
    await eraseSession(userSession);
  }

  async function deleteAccount(userSession: UserSession): Promise<void> {
    await deleteUser(userSession.http);
    await eraseSession(userSession);
  }

  return { store, restoreSession, signIn, signOut, deleteAccount };
}
