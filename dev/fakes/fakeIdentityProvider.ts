import type { IdentityProvider } from '../../src/adapters/identity/identityProvider';

/** The dev server seeds a runner with this identity token. */
export const SEEDED_RUNNER_TOKEN = 'demo-sam';

/** Apple's button signs in as the seeded runner, and Google's as a new one. */
export const fakeIdentityProvider: IdentityProvider = {
  requestIdentity(provider) {
    const nonce = Math.random().toString(36).slice(2);
    const identityToken = provider === 'apple' ? SEEDED_RUNNER_TOKEN : `new-${nonce}`;
    return Promise.resolve({ provider, identityToken, nonce });
  },
};
