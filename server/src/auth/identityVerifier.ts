import type { SessionRequest } from './authSchemas.js';

export interface VerifiedIdentity {
  subject: string;
  email: string | null;
  /** Present after a sign-in with Apple, which requires its revocation at account deletion. */
  encryptedRefreshToken?: string;
}

export interface IdentityVerifier {
  /** Rejects with an `invalidIdentityToken` or `serviceUnavailable` ApiError. */
  verifyIdentity(request: SessionRequest): Promise<VerifiedIdentity>;
  revokeRefreshToken(encryptedRefreshToken: string): Promise<void>;
}
