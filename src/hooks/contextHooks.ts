import { createContext, use, type Context } from 'react';
import type { Adapters } from '../adapters/adapters';
import type { SessionManager } from '../services/sessionManager';
import type { UserSession } from '../services/userSession';

export const AdaptersContext = createContext<Adapters | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}
