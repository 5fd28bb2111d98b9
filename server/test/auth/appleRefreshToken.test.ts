import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { findTablesContaining } from '../support/tableScan.js';
import { clock, pool } from '../support/testServer.js';
import {
  APPLE_REFRESH_TOKEN,
  appleSignInKey,
  providerState,
  signInWithProvider,
} from './mockProviders.js';

function deleteAccount(signInResponse) {
  return createApiClient(signInResponse.body.sessionToken).delete('/me').expect(204);
}

describe('signing in with Apple', () => {
  it('exchanges the authorization code', async () => {
    await signInWithProvider('apple');

    expect(providerState.appleForms.token).toMatchObject([
      {
        client_id: 'dev-apple-client',
        code: 'apple-code',
        grant_type: 'authorization_code',
        redirect_uri: 'https://relay-five.example/auth/apple/callback',
      },
    ]);
  });

  it('signs the client secret with the sign-in key', async () => {
    await signInWithProvider('apple');

    const [{ client_secret: clientSecret }] = providerState.appleForms.token;
    const verifiedSecret = await jwtVerify(clientSecret, appleSignInKey.publicKey, {
      currentDate: clock.getNow(),
      requiredClaims: ['iat', 'exp'],
    });
    expect(verifiedSecret).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456', sub: 'dev-apple-client', aud: 'https://appleid.apple.com' },
    });
  });

  it('does not store the refresh token in plain text', async () => {
    await signInWithProvider('apple');

    expect(await findTablesContaining(APPLE_REFRESH_TOKEN)).toEqual([]);
  });

  it('succeeds when Apple rejects the code', async () => {
    providerState.shouldAppleReject = true;

    expect((await signInWithProvider('apple')).status).toBe(200);
  });
});

describe('DELETE /me', () => {
  it("revokes an Apple user's refresh token", async () => {
    await deleteAccount(await signInWithProvider('apple'));

    expect(providerState.appleForms.revoke).toEqual([
      {
        client_id: 'dev-apple-client',
        client_secret: expect.any(String),
        token: APPLE_REFRESH_TOKEN,
        token_type_hint: 'refresh_token',
      },
    ]);
  });

  it('revokes the earlier token when the latest code exchange failed', async () => {
    await signInWithProvider('apple');
    providerState.shouldAppleReject = true;

    await deleteAccount(await signInWithProvider('apple'));

    expect(providerState.appleForms.revoke).toMatchObject([{ token: APPLE_REFRESH_TOKEN }]);
  });

  it('deletes the user when Apple rejects the revocation', async () => {
    const signInResponse = await signInWithProvider('apple');
    providerState.shouldAppleReject = true;

    await deleteAccount(signInResponse);

    expect((await pool.query('SELECT FROM users')).rowCount).toBe(0);
  });

  it('does not contact Apple for a Google user', async () => {
    await deleteAccount(await signInWithProvider('google'));

    expect(providerState.appleForms).toEqual({ token: [], revoke: [] });
  });
});
