// Importing this module serves Apple's and Google's endpoints on loopback and, before each test,
// gives the app the real identity verifier pointed at them.
import { generateKeyPairSync, generateKeySync, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { getUnixTime } from 'date-fns';
import express from 'express';
import { SignJWT } from 'jose';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { devSettings } from '../../dev/devSettings.js';
import { createProviderIdentityVerifier } from '../../src/auth/providerIdentityVerifier.js';
import { createApiClient } from '../support/apiClient.js';
import { clock, configureApp, dependencies } from '../support/testServer.js';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

export const APPLE_REFRESH_TOKEN = 'apple-refresh-token';
export const TOKEN_LIFETIME_SEC = 600;

export function generateSigningKey() {
  return { kid: randomUUID(), ...generateKeyPairSync('rsa', { modulusLength: 2048 }) };
}

export const signingKeys = { apple: generateSigningKey(), google: generateSigningKey() };
export const appleSignInKey = {
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
  ...generateKeyPairSync('ec', { namedCurve: 'P-256' }),
};

/** The mocks' behavior and the forms that they received. A test changes and reads it. */
export let providerState;

const providerApp = express().use(express.urlencoded());
providerApp.get('/:provider/keys', (request, response) => {
  if (providerState.handleKeysRequest) {
    providerState.handleKeysRequest(response);
    return;
  }
  const keys = providerState.publishedKeys[request.params.provider].map(({ kid, publicKey }) => ({
    ...publicKey.export({ format: 'jwk' }),
    kid,
  }));
  response.json({ keys });
});
providerApp.post('/apple/:endpoint', (request, response) => {
  providerState.appleForms[request.params.endpoint].push(request.body);
  if (providerState.shouldAppleReject) {
    response.status(400).json({ error: 'invalid_client' });
  } else if (request.params.endpoint === 'token') {
    response.json({ access_token: 'apple-access-token', refresh_token: APPLE_REFRESH_TOKEN });
  } else {
    response.end();
  }
});
const providerServer = createServer(providerApp);

export function buildClaims(provider, nonce) {
  return {
    iss: ISSUERS[provider],
    aud: devSettings.signInClientIds[provider],
    sub: 'subject-1',
    email: 'runner@example.com',
    exp: getUnixTime(clock.getNow()) + TOKEN_LIFETIME_SEC,
    nonce: hash('sha256', nonce, 'hex'),
  };
}

/** By default a valid body for POST /auth/session. */
export async function buildSessionRequest(
  provider,
  { claims = {}, signingKey = signingKeys[provider], algorithm = 'RS256' } = {},
) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({ ...buildClaims(provider, nonce), ...claims })
    .setProtectedHeader({ alg: algorithm, kid: signingKey.kid })
    .sign(signingKey.privateKey);
  const authorizationCode = provider === 'apple' ? 'apple-code' : undefined;
  return { provider, identityToken, nonce, authorizationCode };
}

export function postSessionRequest(sessionRequest) {
  return createApiClient().post('/auth/session').send(sessionRequest);
}

export async function signInWithProvider(provider, tokenOptions = {}) {
  return postSessionRequest(await buildSessionRequest(provider, tokenOptions));
}

beforeAll(async () => {
  await once(providerServer.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  providerState = {
    publishedKeys: { apple: [signingKeys.apple], google: [signingKeys.google] },
    handleKeysRequest: null,
    shouldAppleReject: false,
    appleForms: { token: [], revoke: [] },
  };
  const origin = `http://127.0.0.1:${providerServer.address().port}`;
  const identityVerifier = createProviderIdentityVerifier({
    ...dependencies,
    endpoints: {
      jwksUrls: { apple: `${origin}/apple/keys`, google: `${origin}/google/keys` },
      appleTokenUrl: `${origin}/apple/token`,
      appleRevokeUrl: `${origin}/apple/revoke`,
    },
    appleSignInKey,
    tokenEncryptionKey: generateKeySync('aes', { length: 256 }),
  });
  configureApp({ identityVerifier });
});

afterAll(() => {
  providerServer.close();
});
