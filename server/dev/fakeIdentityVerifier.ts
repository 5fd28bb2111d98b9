import type { IdentityVerifier } from '../src/auth/identityVerifier.js';

/** Accepts any token and uses it as the subject, so one token is always the same user. */
export const fakeIdentityVerifier: IdentityVerifier = {
  verifyIdentity: ({ identityToken }) => Promise.resolve({ subject: identityToken, email: null }),
};
