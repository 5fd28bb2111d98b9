import type { AuthProvider, SessionRequest } from '../../types/api';

export interface IdentityProvider {
  /** Shows the provider's sign-in page. Resolves null when the runner cancels. */
  requestIdentity(provider: AuthProvider): Promise<SessionRequest | null>;
}
