import type { SessionRequest } from './authSchemas.js';

export interface VerifiedIdentity {
  subject: string;
  email: string | null;
}

export interface IdentityVerifier {
  /** Rejects with an `invalidIdentityToken` or `serviceUnavailable` ApiError. */
  verifyIdentity(request: SessionRequest): Promise<VerifiedIdentity>;
}
