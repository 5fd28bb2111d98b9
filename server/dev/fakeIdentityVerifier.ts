import { hash } from 'node:crypto';
import type { IdentityVerifier } from '../src/auth/identityVerifier.js';

/** Marks the users that the dev server created. No provider's subject starts with it. */
export const DEV_SUBJECT_PREFIX = 'dev:';

/** Accepts any token and derives the subject from it, so one token is always the same user. */
export const fakeIdentityVerifier: IdentityVerifier = {
  verifyIdentity: ({ identityToken }) =>
    Promise.resolve({ subject: DEV_SUBJECT_PREFIX + hash('sha256', identityToken), email: null }),
  revokeRefreshToken: () => Promise.resolve(),
};
